import {
  CUSTOM_MOOD_MAX_LENGTH,
  mentionsSelfHarm,
  parseCheckInDraft,
  type CheckInDraft,
} from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { IntensitySlider } from "./IntensitySlider";
import { MoodPicker } from "./MoodPicker";

interface CheckInFieldsProps {
  draft: CheckInDraft;
  onChange: (draft: CheckInDraft) => void;
  isCompact?: boolean;
}

/** Typing deselects the tile. Choosing a tile overrides the typed words and leaves them in the field. */
export function CheckInFields({ draft, onChange, isCompact }: CheckInFieldsProps): ReactNode {
  const customText = parseCheckInDraft(draft)?.customText;
  return (
    <View className="gap-3">
      <MoodPicker
        value={draft.preset}
        isCompact={isCompact}
        onChange={(preset) => onChange({ ...draft, preset })}
      />
      <View className={draft.preset !== null && draft.text !== "" ? "opacity-60" : "opacity-100"}>
        <TextField
          label="Or use your own words"
          icon="create-outline"
          returnKeyType="done"
          autoCapitalize="none"
          maxCharacters={CUSTOM_MOOD_MAX_LENGTH}
          value={draft.text}
          onChangeText={(text) => onChange({ ...draft, text, preset: null })}
        />
      </View>
      {customText && (
        <Text variant="caption" color="textMuted" className="px-1">
          {mentionsSelfHarm(customText)
            ? "These words stay on your phone."
            : "These words are sent with a story to adjust its tone."}
        </Text>
      )}
      <IntensitySlider
        value={draft.intensity}
        onChange={(intensity) => onChange({ ...draft, intensity })}
      />
    </View>
  );
}
