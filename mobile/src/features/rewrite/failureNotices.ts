import { MAX_REWRITE_WORD_COUNT } from "@softspoken/domain";
import type { IconName } from "../../components/ui/Icon";
import { MESSAGES } from "../../messages";
import type { RewriteFailure } from "./fetchRewrite";

interface FailureNotice {
  icon: IconName;
  title: string;
  /** Shown on the Article screen, which has room for it. */
  message: string;
  isRetryable: boolean;
}

export const FAILURE_NOTICES: Record<RewriteFailure, FailureNotice> = {
  unsafe: {
    icon: "shield-outline",
    title: "Couldn’t adjust tone safely",
    message: "The new wording didn’t pass our check. This is the original.",
    isRetryable: true,
  },
  timeout: {
    icon: "time-outline",
    title: "That took too long",
    message: "An unfinished rewrite doesn’t count towards your limit.",
    isRetryable: true,
  },
  busy: {
    icon: "hourglass-outline",
    title: MESSAGES.busy,
    message: "This didn’t use a rewrite.",
    isRetryable: true,
  },
  unavailable: {
    icon: "build-outline",
    title: "Rewriting isn’t available just now",
    message: "An unfinished rewrite doesn’t count towards your limit.",
    isRetryable: true,
  },
  unreachable: {
    icon: "cloud-offline-outline",
    title: "No connection",
    message: MESSAGES.unreachable,
    isRetryable: true,
  },
  tooLong: {
    icon: "document-text-outline",
    title: "Too long to rewrite",
    message: `We can adjust stories of up to ${MAX_REWRITE_WORD_COUNT.toLocaleString("en-GB")} words, so this one is shown as written.`,
    isRetryable: false,
  },
  limit: {
    icon: "moon-outline",
    title: "You’ve used today’s rewrites",
    message: "Every story is still here as written.",
    isRetryable: false,
  },
};
