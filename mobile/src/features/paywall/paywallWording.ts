import { DAILY_LIMITS, NARRATORS } from "@softspoken/domain";
import type { BannerProps } from "../../components/ui/Banner";
import { MESSAGES } from "../../messages";
import type { PlanId } from "../../services/types";
import type { TransactionOutcome } from "./entitlementStore";
import type { PaywallReason } from "./useEntitlement";

export const PLAN_WORDING: Record<PlanId, { name: string; period: string }> = {
  yearly: { name: "Yearly", period: "year" },
  monthly: { name: "Monthly", period: "month" },
};

const premiumNarratorNames = Object.values(NARRATORS)
  .filter((narrator) => narrator.premiumOnly)
  .map((narrator) => narrator.name);

export const REASON_MESSAGES: Record<PaywallReason, string> = {
  rewrite: `You’ve used today’s ${DAILY_LIMITS.free.rewrite} rewrites. They come back at midnight, and originals are always free.`,
  narration: `You’ve used today’s ${DAILY_LIMITS.free.narration} narrations. They come back at midnight, and your saved ones still play.`,
  narrator: `${premiumNarratorNames.join(" and ")} read for Premium members. You can preview every voice for free.`,
  settings:
    "More stories in a tone that suits you, and every voice to read them. Originals are always free.",
};

export const OUTCOME_BANNERS: Record<TransactionOutcome, BannerProps> = {
  purchased: {
    icon: "checkmark-circle-outline",
    accent: "accentGreen",
    title: "Welcome to Premium",
    message: "Your new limits apply straight away.",
  },
  restored: {
    icon: "checkmark-circle-outline",
    accent: "accentGreen",
    title: "Premium restored",
    message: "Your plan is active on this account.",
  },
  cancelled: {
    icon: "information-circle-outline",
    accent: "accentGray",
    title: "Purchase cancelled",
    message: "You haven’t been charged.",
  },
  unavailable: {
    icon: "storefront-outline",
    accent: "accentGray",
    title: "Purchases aren’t available",
    message: "Premium can’t be bought here just now. If you already have it, choose Restore.",
  },
  nothingToRestore: {
    icon: "information-circle-outline",
    accent: "accentGray",
    title: "Nothing to restore",
    message: "We didn’t find an active Premium plan.",
  },
  busy: { icon: "time-outline", message: MESSAGES.busy },
  purchaseFailed: {
    icon: "alert-circle-outline",
    title: "The purchase didn’t finish",
    message: "Please try again. If you were charged, choose Restore.",
  },
  restoreFailed: {
    icon: "cloud-offline-outline",
    title: "We couldn’t check your plan",
    message: "Check your connection and try Restore again.",
  },
};
