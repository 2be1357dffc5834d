import { NOTE_MAX_LENGTH, type ReflectionDraft } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { MoodPicker } from "../checkIn/MoodPicker";

interface ReflectionFieldsProps {
  draft: ReflectionDraft;
  onChange: (draft: ReflectionDraft) => void;
}

export function ReflectionFields({ draft, onChange }: ReflectionFieldsProps): ReactNode {
  return (
    <View className="gap-3">
      <MoodPicker
        isCompact
        value={draft.preset}
        onChange={(preset) => onChange({ ...draft, preset })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Add a note, if you like. It stays on your phone."
        maxCharacters={NOTE_MAX_LENGTH}
        value={draft.text}
        onChangeText={(text) => onChange({ ...draft, text })}
      />
      {draft.preset === null && draft.text !== "" && (
        <Text variant="caption" color="textMuted" className="px-1">
          Choose a mood above to save your note.
        </Text>
      )}
    </View>
  );
}
