import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MoodGlyph } from "../../components/brand/MoodGlyph";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { getMoodAccent } from "../../theme/colors";
import { useActiveMood } from "../history/useActiveMood";

const NO_MOOD_TEXT = "Check in";

export function MoodChip({ isSharingRow }: { isSharingRow: boolean }): ReactNode {
  const mood = useActiveMood();
  const accent = getMoodAccent(mood?.preset ?? null);
  // A custom mood can have 120 characters, which would push the weather onto a second row.
  const widthClass = isSharingRow && mood?.preset === null ? "max-w-[47%]" : "max-w-full";
  return (
    <Touchable
      label={mood ? `Mood: ${mood.name}` : NO_MOOD_TEXT}
      accessibilityHint="Opens the check-in"
      onPress={() => router.navigate("/check-in")}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-card bg-surface px-2.5 py-2 ${widthClass}`}
    >
      <View>
        <MoodGlyph preset={mood?.preset ?? null} width={24} />
      </View>
      <Text variant="smallStrong" color={accent} numberOfLines={1} className="shrink">
        {mood?.name ?? NO_MOOD_TEXT}
      </Text>
      <Icon name="chevron-down" size={14} color={accent} />
    </Touchable>
  );
}
