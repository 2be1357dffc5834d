import { NARRATORS } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow, SwitchRow } from "../../components/ui/ListRow";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { useSession } from "../../session/SessionContext";
import { useSaveSettings, useSetting } from "../settings/useSettings";
import { Artwork } from "./Artwork";
import { describeFailure } from "./describeItem";
import { NARRATOR_ACCENTS } from "./narrators";
import { PlaybackControls } from "./PlaybackControls";
import { SPEEDS, type PlayerItem } from "./playerState";
import { ProgressBar } from "./ProgressBar";
import { useMainAction } from "./useMainAction";

const SPEED_SEGMENTS = SPEEDS.map((speed) => ({ value: speed, label: `${speed}×` }));

interface NowPlayingProps {
  item: PlayerItem;
  onOpenNarrators: () => void;
}

export function NowPlaying({ item, onOpenNarrators }: NowPlayingProps): ReactNode {
  const { player } = useSession();
  const speed = useStore(player, (state) => state.speed);
  const hasBackgroundAudio = useSetting("backgroundAudio");
  const saveSettings = useSaveSettings();
  const { article, title, isRewritten } = item.source;

  return (
    <>
      <Artwork narratorId={item.narratorId} />
      <View className="gap-1.5">
        <Text variant="overline" color="textMuted">
          {article.source} · {isRewritten ? "Rewritten" : "Original"}
        </Text>
        <Text role="heading" variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
      </View>
      <Transport item={item} />
      <View className="gap-3">
        <SegmentedControl
          canWrap
          label="Speed"
          segments={SPEED_SEGMENTS}
          value={speed}
          onChange={player.getState().setSpeed}
        />
        <ListGroup>
          <ListRow
            icon="mic"
            accent={NARRATOR_ACCENTS[item.narratorId]}
            label="Narrator"
            value={NARRATORS[item.narratorId].name}
            onPress={onOpenNarrators}
          />
          <SwitchRow
            icon="headset"
            accent="accentPurple"
            label="Background audio"
            isOn={hasBackgroundAudio}
            onChange={(backgroundAudio) => void saveSettings({ backgroundAudio })}
          />
        </ListGroup>
      </View>
    </>
  );
}

/** The progress bar and buttons, or the failure that stands in their way. */
function Transport({ item }: { item: PlayerItem }): ReactNode {
  const mainAction = useMainAction(item);
  if (item.status === "failed") {
    return (
      <View className="gap-3 py-4">
        <Banner icon="alert-circle-outline" message={describeFailure(item.failure)} />
        {mainAction && <Button {...mainAction} />}
      </View>
    );
  }
  return (
    <View className="pb-5 pt-1">
      {item.status === "preparing" ? (
        <View className="gap-[11px] pt-[19px]">
          <Skeleton lineWidths={["100%"]} lineHeight={6} />
          <Text variant="caption" color="textMuted">
            {NARRATORS[item.narratorId].name} is getting ready…
          </Text>
        </View>
      ) : (
        <ProgressBar durationSec={item.audio.durationSec} />
      )}
      <PlaybackControls item={item} />
    </View>
  );
}
