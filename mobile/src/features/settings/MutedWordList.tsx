import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "../../components/ui/Chip";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { EmptyState } from "../../components/ui/EmptyState";
import { Icon } from "../../components/ui/Icon";
import { SectionLabel } from "../../components/ui/ListGroup";
import { Touchable } from "../../components/ui/Touchable";

interface MutedWordListProps {
  words: readonly string[];
  onRemove: (word: string) => void;
}

export function MutedWordList({ words, onRemove }: MutedWordListProps): ReactNode {
  if (words.length === 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        accent="accentPurple"
        title="Nothing is muted"
        message="Add a name or a subject that you’d like a break from."
      />
    );
  }
  return (
    <>
      <SectionLabel>{`${words.length} muted`}</SectionLabel>
      <View className="flex-row flex-wrap gap-x-2">
        {words.map((word) => (
          <Touchable
            key={word}
            label={`Unmute ${word}`}
            onPress={() => onRemove(word)}
            className="max-w-full py-1"
          >
            <Chip label={word} trailing={<Icon name="close" size={16} color="textMuted" />} />
          </Touchable>
        ))}
        {/* A removal moves the next word under the finger. */}
        <DoubleTapGuard key={words.length} />
      </View>
    </>
  );
}
