import { MAX_MOOD_INTENSITY } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import { playHaptic } from "../../services/haptics";
import { useColors } from "../../theme/Theme";

const INTENSITY_NAMES = ["A little", "Somewhat", "Moderately", "Quite a lot", "Very"];

interface IntensitySliderProps {
  value: number | null;
  onChange: (intensity: number | null) => void;
}

/** While `value` is null, a grey thumb rests at the start of an empty track. */
export function IntensitySlider({ value, onChange }: IntensitySliderProps): ReactNode {
  const colors = useColors();
  const valueText = value === null ? "Not set" : `${value} · ${INTENSITY_NAMES[value - 1]}`;

  function selectIntensity(intensity: number): void {
    if (intensity === value) return;
    playHaptic("selection");
    onChange(intensity);
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="bodyStrong">How strongly?</Text>
          {value === null && (
            <Text variant="caption" color="textMuted">
              Optional
            </Text>
          )}
        </View>
        <View className="min-h-11 flex-row items-center">
          <Text variant="small" color="textMuted">
            {valueText}
          </Text>
          {value !== null && (
            <IconButton
              label="Clear how strongly"
              icon="close-circle"
              color="textMuted"
              className="-mr-2.5"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      <View className={`-my-1.5 ${value === null ? "opacity-50" : "opacity-100"}`}>
        <Slider
          label="How strongly?"
          valueText={valueText}
          minimumValue={1}
          maximumValue={MAX_MOOD_INTENSITY}
          step={1}
          value={value ?? 1}
          thumbTintColor={value === null ? colors.textMuted : colors.primary}
          onValueChange={selectIntensity}
          // Touching the resting thumb changes no value, yet it selects 1.
          onSlidingComplete={selectIntensity}
        />
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" color="textMuted">
          {INTENSITY_NAMES[0]}
        </Text>
        <Text variant="caption" color="textMuted">
          {INTENSITY_NAMES[MAX_MOOD_INTENSITY - 1]}
        </Text>
      </View>
    </View>
  );
}
