import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { NarratorPicker } from "./NarratorPicker";
import { NowPlaying } from "./NowPlaying";
import { usePlayerItem } from "./usePlayer";

export function PlayerSheet(): ReactNode {
  const item = usePlayerItem();
  const [isChoosingNarrator, setIsChoosingNarrator] = useState(false);

  function renderContent(): ReactNode {
    if (item === null) {
      return (
        <EmptyState
          icon="headset-outline"
          accent="accentTeal"
          title="Nothing is playing"
          message="Open a story and tap Listen to have it read to you."
          action={{ label: "Back to reading", onPress: goBack }}
        />
      );
    }
    if (isChoosingNarrator) return <NarratorList onDone={() => setIsChoosingNarrator(false)} />;
    return <NowPlaying item={item} onOpenNarrators={() => setIsChoosingNarrator(true)} />;
  }

  return (
    <Sheet label="Player" onClose={goBack}>
      {renderContent()}
    </Sheet>
  );
}

function NarratorList({ onDone }: { onDone: () => void }): ReactNode {
  return (
    <>
      <View className="flex-row items-center gap-1 pb-4">
        <IconButton
          label="Back to the player"
          icon="chevron-back"
          onPress={onDone}
          className="-ml-3"
        />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            Narrator
          </Text>
          <Text variant="small" color="textMuted">
            The story restarts in the voice you choose.
          </Text>
        </View>
      </View>
      <NarratorPicker onChosen={onDone} />
    </>
  );
}
