export const FREE_LOGIN_EMAIL = "free@example.test";
export const PREMIUM_LOGIN_EMAIL = "premium@example.test";

/** The Auth display name that tells the development app to load the sample history. */
export const SAMPLE_HISTORY_DISPLAY_NAME = "Sample history";
