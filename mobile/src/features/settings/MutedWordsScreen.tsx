import { parseMutedWords } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { ModalSheet } from "../../components/ui/ModalSheet";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { useLeaveGuard, type LeavePrompt } from "../../useLeaveGuard";
import { MutedWordList } from "./MutedWordList";
import { PreferenceEditor } from "./PreferenceEditor";
import { SheetHeading } from "./SheetHeading";
import { useSaveSettings, useSetting } from "./useSettings";

export function MutedWordsScreen(): ReactNode {
  const mutedWords = useSetting("mutedWords");
  const saveSettings = useSaveSettings();
  const [input, setInput] = useState("");
  const [error, setError] = useState<string | null>(null);
  const newWords = parseMutedWords(input).filter((word) => !mutedWords.includes(word));
  const leavePrompt = useLeaveGuard(newWords.length > 0);

  function saveWords(words: string[]): Promise<boolean> {
    return saveSettings((current) => ({
      mutedWords: [...new Set([...words, ...current.mutedWords])],
    }));
  }

  async function submitInput(): Promise<void> {
    if (newWords.length === 0) {
      const hasWords = parseMutedWords(input).length > 0;
      setError(hasWords ? "That’s already muted." : "Type a word or a phrase to mute.");
    } else if (await saveWords(newWords)) {
      // Keeps anything that was typed during the save.
      setInput((current) => (current === input ? "" : current));
    }
  }

  async function removeWord(word: string): Promise<void> {
    const isSaved = await saveSettings((current) => ({
      mutedWords: current.mutedWords.filter((mutedWord) => mutedWord !== word),
    }));
    if (isSaved)
      showToast(`Unmuted “${word}”.`, { label: "Undo", onPress: () => void saveWords([word]) });
  }

  async function leaveScreen(prompt: LeavePrompt, shouldSave: boolean): Promise<void> {
    prompt.cancel();
    if (!shouldSave || (await saveWords(newWords))) prompt.confirm();
  }

  return (
    <PreferenceEditor
      title="Muted words"
      description="Stories that mention these stay out of your feed. Separate several with commas."
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            label="Word or phrase"
            placeholder="Add a word"
            value={input}
            error={error}
            autoCapitalize="none"
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={(text) => {
              setInput(text);
              setError(null);
            }}
            onSubmitEditing={() => void submitInput()}
          />
        </View>
        <Button label="Mute" isDisabled={input === ""} onPress={() => void submitInput()} />
      </View>
      <MutedWordList words={mutedWords} onRemove={(word) => void removeWord(word)} />
      {leavePrompt && (
        <ModalSheet
          label="Unsaved words"
          onClose={leavePrompt.cancel}
          footer={
            <>
              <Button
                label="Mute and go back"
                onPress={() => void leaveScreen(leavePrompt, true)}
              />
              <Button
                variant="quiet"
                label="Discard"
                onPress={() => void leaveScreen(leavePrompt, false)}
              />
            </>
          }
        >
          <SheetHeading
            icon="eye-off-outline"
            accent="accentPurple"
            title="Mute this before you go?"
          >
            You typed “{newWords.join(", ")}” but haven’t muted it yet.
          </SheetHeading>
        </ModalSheet>
      )}
    </PreferenceEditor>
  );
}
