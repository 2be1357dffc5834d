import { MOOD_NAMES, MOOD_PRESETS, type MoodPreset } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MoodGlyph } from "../../components/brand/MoodGlyph";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";

const ROWS = [MOOD_PRESETS.slice(0, 3), MOOD_PRESETS.slice(3)];

interface MoodPickerProps {
  value: MoodPreset | null;
  onChange: (preset: MoodPreset) => void;
  /** Shorter tiles, for a sheet. */
  isCompact?: boolean;
}

export function MoodPicker({ value, onChange, isCompact = false }: MoodPickerProps): ReactNode {
  const colors = useColors();

  function renderTile(preset: MoodPreset): ReactNode {
    const accent = getMoodAccent(preset);
    const backgroundColor = colors[`${accent}Muted`];
    const isSelected = preset === value;
    return (
      <Touchable
        key={preset}
        role="radio"
        label={MOOD_NAMES[preset]}
        aria-checked={isSelected}
        onPress={() => {
          playHaptic("selection");
          onChange(preset);
        }}
        className={`grow items-center justify-center gap-1.5 rounded-card border-2 px-0.5 ${isCompact ? "py-3.5" : "py-5"}`}
        style={{ backgroundColor, borderColor: isSelected ? colors[accent] : backgroundColor }}
      >
        <MoodGlyph preset={preset} width={isCompact ? 46 : 50} />
        {/* The shared minimum width makes the tiles equal, and a larger label wraps the row. */}
        <Text variant="smallStrong" color={accent} className="min-w-14 text-center">
          {MOOD_NAMES[preset]}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Mood" className="gap-2">
      {ROWS.map((presets, rowIndex) => (
        <View key={rowIndex} className="flex-row flex-wrap gap-2">
          {presets.map(renderTile)}
        </View>
      ))}
    </View>
  );
}
