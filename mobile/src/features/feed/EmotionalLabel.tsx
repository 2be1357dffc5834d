import { TONES, type NutritionLabel, type Tone } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Meter } from "../../components/ui/Meter";
import { Text } from "../../components/ui/Text";
import { TONE_ACCENTS } from "../../theme/colors";

const MAX_SCORE = 10;
/** A score of 0 keeps a dot of color, so that its bar does not look like missing data. */
const MIN_FILL_RATIO = 0.06;

const TONE_NAMES: Record<Tone, string> = {
  distressing: "Distressing",
  serious: "Serious",
  neutral: "Neutral",
  hopeful: "Hopeful",
  uplifting: "Uplifting",
};

const CONTAINER_CLASSES = {
  compact: "",
  full: "rounded-control border border-border bg-surface px-4 py-3.5",
};

/** Where the longest tone name fits three times, the bars of all cards get equal widths. */
const COMPACT_WIDTH_CLASS = "min-w-12 min-[360px]:min-w-16";

interface EmotionalLabelProps {
  label: NutritionLabel;
  variant: "compact" | "full";
}

export function EmotionalLabel({ label, variant }: EmotionalLabelProps): ReactNode {
  const { intensity, tone, mentalLoad } = label;
  const bars = [
    { name: "Intensity", shortName: "Intensity", value: intensity, ratio: intensity / MAX_SCORE },
    {
      name: "Tone",
      shortName: TONE_NAMES[tone],
      value: TONE_NAMES[tone],
      ratio: (TONES.indexOf(tone) + 1) / TONES.length,
    },
    { name: "Mental load", shortName: "Load", value: mentalLoad, ratio: mentalLoad / MAX_SCORE },
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`Intensity ${intensity} out of ${MAX_SCORE}, ${tone} tone, mental load ${mentalLoad} out of ${MAX_SCORE}`}
      className={`flex-row flex-wrap gap-x-3 gap-y-2 ${CONTAINER_CLASSES[variant]}`}
    >
      {bars.map(({ name, shortName, value, ratio }) => (
        <View key={name} className="grow gap-1.5">
          <View
            className={`flex-row justify-between gap-2 ${variant === "compact" ? COMPACT_WIDTH_CLASS : ""}`}
          >
            <Text variant="caption" color="textMuted">
              {variant === "compact" ? shortName : name}
            </Text>
            {variant === "full" && <Text variant="captionStrong">{value}</Text>}
          </View>
          <Meter ratio={Math.max(MIN_FILL_RATIO, ratio)} accent={TONE_ACCENTS[tone]} />
        </View>
      ))}
    </View>
  );
}
