import { getEffectiveTier, type Article } from "@softspoken/domain";
import { router, useNavigation } from "expo-router";
import { showToast } from "../../components/ui/Toast";
import { MESSAGES } from "../../messages";
import { useSession } from "../../session/SessionContext";
import { useOpenPaywall } from "../paywall/useEntitlement";
import type { RewriteFailure } from "./fetchRewrite";

interface VersionActions {
  selectOriginal: () => void;
  /** Only for a tap: it opens the check-in without a mood, and the Paywall at the free limit. */
  selectRewritten: () => void;
}

export function useSelectVersion(
  article: Article,
  onFailure?: (failure: RewriteFailure) => void,
): VersionActions {
  const { rewrites, entitlement } = useSession();
  const { requestRewrite, setCardPreference } = rewrites.getState();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();

  function savePreference(showRewritten: boolean): Promise<void> {
    return setCardPreference(article.id, showRewritten).catch(() => showToast(MESSAGES.saveFailed));
  }

  /** A refusal that arrives after the reader has left or chosen the original interrupts nothing. */
  function shouldOfferUpgrade(): boolean {
    const { current } = entitlement.getState();
    const isPremium = current !== null && getEffectiveTier(current, new Date()) === "premium";
    const isAwaited = rewrites.getState().cardPreferences[article.id] === true;
    return !isPremium && isAwaited && navigation.isFocused();
  }

  async function selectRewritten(): Promise<void> {
    const { mood } = rewrites.getState();
    if (mood === null) {
      router.navigate("/check-in");
      return;
    }
    const [failure] = await Promise.all([requestRewrite(article, mood), savePreference(true)]);
    if (failure === "limit" && shouldOfferUpgrade()) {
      openPaywall("rewrite", () => void requestRewrite(article, mood));
    } else if (failure !== null) {
      onFailure?.(failure);
    }
  }

  return {
    selectOriginal: () => void savePreference(false),
    selectRewritten: () => void selectRewritten(),
  };
}
