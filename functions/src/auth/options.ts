export const DEFAULT_AUTH_OPTIONS = { trustedProxyCount: 0 };
