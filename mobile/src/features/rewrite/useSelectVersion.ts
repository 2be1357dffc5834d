import { getEffectiveTier, type Article } from "@softspoken/domain";
import { router, useNavigation } from "expo-router";
import { showToast } from "../../components/ui/Toast";
import { MESSAGES } from "../../messages";
import { useSession } from "../../session/SessionContext";
import { useActiveMood } from "../history/useActiveMood";
import { useOpenPaywall } from "../paywall/useEntitlement";

interface VersionActions {
  selectOriginal: () => void;
  /** Only for a tap: it opens the check-in without a mood, and the Paywall at the free limit. */
  selectRewritten: () => void;
}

export function useSelectVersion(article: Article): VersionActions {
  const { rewrites, entitlement } = useSession();
  const { requestRewrite, setCardPreference } = rewrites.getState();
  const mood = useActiveMood();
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

  async function showRewrite(moodName: string): Promise<void> {
    const [failure] = await Promise.all([requestRewrite(article, moodName), savePreference(true)]);
    if (failure === "limit" && shouldOfferUpgrade()) {
      openPaywall("rewrite", () => void requestRewrite(article, moodName));
    }
  }

  return {
    selectOriginal: () => void savePreference(false),
    selectRewritten: () => (mood ? void showRewrite(mood.name) : router.navigate("/check-in")),
  };
}
