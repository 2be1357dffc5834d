import {
  getDisplayMood,
  isDeferringHeavyStories,
  type CheckInMood,
  type MoodPreset,
} from "@softspoken/domain";
import type { ReactNode } from "react";
import { Banner } from "../../components/ui/Banner";
import { getMoodAccent } from "../../theme/colors";

/** Each summarizes the server's tone guide for that mood. */
const WORDINGS: Record<MoodPreset, string> = {
  anxious: "calm, steady wording",
  low: "gentle, humane wording",
  tired: "short sentences and everyday words",
  neutral: "plain, even wording",
  curious: "wording that shows how the details connect",
  upbeat: "warm, lively wording where a story allows it",
  focused: "direct, compact wording",
};

function describeEffect(preset: MoodPreset | null, intensity: number | null): string {
  const wording = preset ? WORDINGS[preset] : "wording that suits how you feel";
  return isDeferringHeavyStories({ preset, intensity })
    ? `We’ll use ${wording} and move the heaviest stories to the end.`
    : `We’ll use ${wording}.`;
}

/** Says what saving `mood` will change. */
export function MoodEffectBanner({ mood }: { mood: CheckInMood | null }): ReactNode {
  if (mood === null) {
    return (
      <Banner
        icon="leaf-outline"
        accent="accentGray"
        message="Pick what’s closest. Your mood sets the tone of the stories you open."
      />
    );
  }
  const { preset } = getDisplayMood(mood);
  return (
    <Banner
      icon="leaf-outline"
      accent={getMoodAccent(preset)}
      message={describeEffect(preset, mood.intensity)}
    />
  );
}
