import type { IconName } from "../../components/ui/Icon";
import { useSession } from "../../session/SessionContext";
import { canRetry } from "./describeItem";
import type { PlayerItem } from "./playerState";
import { useNarrationRequests } from "./useNarrationRequests";

interface MainAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns what the play button does for `item`, or null when it can do nothing. */
export function useMainAction(item: PlayerItem | null): MainAction | null {
  const { play, pause } = useSession().player.getState();
  const { listen } = useNarrationRequests();
  switch (item?.status) {
    case "playing":
      return { label: "Pause", icon: "pause", onPress: pause };
    case "paused":
      return { label: "Play", icon: "play", onPress: play };
    case "ended":
      return { label: "Play again", icon: "refresh", onPress: play };
    case "failed":
      if (!canRetry(item)) return null;
      return { label: "Try again", icon: "refresh", onPress: () => listen(item.source) };
    default:
      return null;
  }
}
