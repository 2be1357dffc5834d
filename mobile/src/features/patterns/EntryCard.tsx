import { getEntryText, isSupportNeeded, type MoodEntry } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MoodGlyph } from "../../components/brand/MoodGlyph";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { useFormatTime } from "../../useFormatTime";
import { describeEntryMood, describeEntryTime } from "./descriptions";

/** The editor shows the whole note. */
const MAX_NOTE_LINES = 10;
const HIDDEN_TEXT_NOTICE = "Saved, and kept out of view";

interface EntryCardProps {
  entry: MoodEntry;
  today: string;
  onPress: (entry: MoodEntry) => void;
}

export function EntryCard({ entry, today, onPress }: EntryCardProps): ReactNode {
  const badgeColor = useColors()[`${getMoodAccent(entry.preset)}Muted`];
  const time = describeEntryTime(entry, today, useFormatTime());
  // Words about self-harm are shown only in the editor, which the reader chooses to open.
  const isTextHidden = isSupportNeeded(entry);
  const isCheckIn = entry.source === "checkin";
  const title = describeEntryMood(entry);
  const note = isCheckIn || isTextHidden ? "" : getEntryText(entry);
  const caption = isCheckIn ? "Check-in" : `After: ${entry.headline}`;

  return (
    <Touchable
      testID="history-entry"
      label={[title, isTextHidden ? HIDDEN_TEXT_NOTICE : note, caption, time]
        .filter(Boolean)
        .join(". ")}
      accessibilityHint="Edit or delete"
      onPress={() => onPress(entry)}
      className="flex-row items-start gap-3 rounded-card border border-border bg-surface p-4"
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-[14px]"
        style={{ backgroundColor: badgeColor }}
      >
        <MoodGlyph preset={entry.preset} width={30} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="bodyStrong" className="shrink">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {time}
            </Text>
          </View>
          <View className="pt-0.5">
            <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
          </View>
        </View>
        {note !== "" && (
          <Text variant="quote" numberOfLines={MAX_NOTE_LINES}>
            {note}
          </Text>
        )}
        {isTextHidden && (
          <Text variant="small" color="textMuted">
            {HIDDEN_TEXT_NOTICE}
          </Text>
        )}
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}
