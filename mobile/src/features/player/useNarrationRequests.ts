import { DAILY_LIMITS, getEffectiveTier, NARRATORS, type NarratorId } from "@softspoken/domain";
import { showToast } from "../../components/ui/Toast";
import { useSession } from "../../session/SessionContext";
import { useFormatTime } from "../../useFormatTime";
import { useOpenPaywall } from "../paywall/useEntitlement";
import { OFFLINE_MESSAGE } from "./describeItem";
import type { NarrationSource } from "./narrationSource";
import type { Refusal } from "./playerStore";

interface NarrationRequests {
  listen: (source: NarrationSource) => void;
  changeNarrator: (narratorId: NarratorId) => void;
}

/** The player's requests that may generate audio, with what the reader sees after a refusal. */
export function useNarrationRequests(): NarrationRequests {
  const { player, entitlement } = useSession();
  const openPaywall = useOpenPaywall();
  const formatTime = useFormatTime();

  async function sendRequest(
    request: () => Promise<Refusal | null>,
    offlineMessage: string,
  ): Promise<void> {
    const refusal = await request();
    if (refusal === "offline") showToast(offlineMessage);
    if (refusal !== "limitReached") return;
    const { current } = entitlement.getState();
    if (current && getEffectiveTier(current, new Date()) === "premium") {
      const resetTime = formatTime(new Date(current.resetsAt));
      showToast(
        `You’ve used today’s ${DAILY_LIMITS.premium.narration} narrations. They reset at ${resetTime}.`,
      );
    } else {
      openPaywall("narration", () => void sendRequest(request, offlineMessage));
    }
  }

  return {
    listen: (source) => void sendRequest(() => player.getState().listen(source), OFFLINE_MESSAGE),
    changeNarrator: (narratorId) =>
      void sendRequest(
        () => player.getState().changeNarrator(narratorId),
        `You’re offline. ${NARRATORS[narratorId].name} will read your next story.`,
      ),
  };
}
