import { DEFAULT_AUTH_OPTIONS } from "./auth/options";
import { DEFAULT_QUOTA_OPTIONS } from "./entitlement/options";
import { DEFAULT_FEED_OPTIONS } from "./feed/options";
import { DEFAULT_NARRATION_OPTIONS } from "./narration/options";
import { DEFAULT_REWRITE_OPTIONS } from "./rewrite/options";

const DEFAULT_OPTIONS = {
  auth: DEFAULT_AUTH_OPTIONS,
  quota: DEFAULT_QUOTA_OPTIONS,
  feed: DEFAULT_FEED_OPTIONS,
  rewrite: DEFAULT_REWRITE_OPTIONS,
  narration: DEFAULT_NARRATION_OPTIONS,
};

/** Rate limits, timeouts and size limits, grouped by feature. */
export type Options = typeof DEFAULT_OPTIONS;
export type OptionOverrides = { [Feature in keyof Options]?: Partial<Options[Feature]> };

export function resolveOptions(overrides: OptionOverrides): Options {
  return {
    auth: { ...DEFAULT_OPTIONS.auth, ...overrides.auth },
    quota: { ...DEFAULT_OPTIONS.quota, ...overrides.quota },
    feed: { ...DEFAULT_OPTIONS.feed, ...overrides.feed },
    rewrite: { ...DEFAULT_OPTIONS.rewrite, ...overrides.rewrite },
    narration: { ...DEFAULT_OPTIONS.narration, ...overrides.narration },
  };
}
