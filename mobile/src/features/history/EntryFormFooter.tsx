import type { MoodEntry } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { FieldError } from "../../components/ui/FieldError";
import { Text } from "../../components/ui/Text";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { MESSAGES } from "../../messages";
import type { EntryForm } from "./useEntryForm";

const DISCARD_QUESTION = "Discard what you’ve written?";

interface EntryFormFooterProps {
  form: EntryForm;
  saveLabel: string;
  /** Null while no mood is chosen. */
  saveEntry: (() => Promise<MoodEntry>) | null;
}

/** Shows failures and questions inline, where they stay in view until the reader acts. */
export function EntryFormFooter({ form, saveLabel, saveEntry }: EntryFormFooterProps): ReactNode {
  const { discardPrompt } = form;
  useAnnouncement(discardPrompt && DISCARD_QUESTION);

  if (discardPrompt) {
    return (
      <View role="alert" className="gap-3 border-t border-border pt-3">
        <Text variant="bodyStrong" className="text-center">
          {DISCARD_QUESTION}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Discard"
            variant="secondary"
            className="grow"
            onPress={discardPrompt.confirm}
          />
          <Button label="Keep writing" className="grow" onPress={discardPrompt.cancel} />
        </View>
      </View>
    );
  }

  return (
    <>
      {form.hasSaveFailed && <FieldError message={MESSAGES.saveFailed} />}
      <Button
        label={saveLabel}
        hint={saveEntry ? undefined : "Choose a mood first"}
        isDisabled={saveEntry === null}
        isLoading={form.isSaving}
        onPress={() => saveEntry && form.submit(saveEntry)}
      />
    </>
  );
}
