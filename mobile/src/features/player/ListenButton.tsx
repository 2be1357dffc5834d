import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../components/ui/Button";
import { Tooltip } from "../../components/ui/Tooltip";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { OFFLINE_MESSAGE } from "./describeItem";
import { isSameSource, type NarrationSource } from "./narrationSource";
import { useMainAction } from "./useMainAction";
import { useNarrationRequests } from "./useNarrationRequests";
import { useStoredNarrations } from "./usePlayer";

interface ListenButtonProps {
  source: NarrationSource;
  isDisabled?: boolean;
}

/** Starts the narration of `source`, and controls it while it is the player's item. */
export function ListenButton({ source, isDisabled = false }: ListenButtonProps): ReactNode {
  const item = useStore(useSession().player, (state) =>
    state.item && isSameSource(state.item.source, source) ? state.item : null,
  );
  const isOnline = useIsOnline();
  const { storedNarratorIds, hasFailed } = useStoredNarrations(source);
  const { listen } = useNarrationRequests();
  const mainAction = useMainAction(item);

  const isPreparing = item?.status === "preparing";
  const hasAudio = storedNarratorIds.length > 0 || (item !== null && "audio" in item);
  const disabledReason = isOnline || hasAudio ? null : OFFLINE_MESSAGE;
  const shouldOfferRetry = hasFailed && item === null && isOnline;
  const { label, icon, onPress } = mainAction ?? {
    label: shouldOfferRetry ? "Try again" : "Listen",
    icon: shouldOfferRetry ? "refresh" : "play",
    onPress: () => listen(source),
  };

  return (
    <Tooltip text={disabledReason} align="start" className="flex-1">
      <Button
        label={isPreparing ? "Preparing…" : label}
        icon={icon}
        hint={disabledReason ?? undefined}
        isLoading={isPreparing}
        isDisabled={isDisabled || disabledReason !== null}
        onPress={onPress}
        className="grow"
      />
    </Tooltip>
  );
}
