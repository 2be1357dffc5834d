import { MAX_INTEREST_COUNT, type SectionId } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { goBack } from "../../navigation";
import { InterestPicker } from "../setup/InterestPicker";
import { PreferenceEditor } from "./PreferenceEditor";
import { useSaveSettings, useSetting } from "./useSettings";

export function InterestsScreen(): ReactNode {
  const savedInterests = useSetting("interests");
  const saveSettings = useSaveSettings();
  // Shown while a save runs, so that a quick second tap builds on the first.
  const [pendingInterests, setPendingInterests] = useState<SectionId[] | null>(null);
  const interests = pendingInterests ?? savedInterests;

  async function saveInterests(nextInterests: SectionId[]): Promise<void> {
    if (nextInterests.length === 0)
      return showToast("Your feed needs one interest. Add another first.");
    setPendingInterests(nextInterests);
    await saveSettings({ interests: nextInterests });
    setPendingInterests((current) => (current === nextInterests ? null : current));
  }

  return (
    <PreferenceEditor
      title="Interests"
      description="Your feed shows only these sections."
      footer={
        <>
          <Text variant="small" color="textMuted" className="text-center">
            {interests.length} of {MAX_INTEREST_COUNT} chosen
          </Text>
          <Button label="Done" onPress={goBack} />
        </>
      }
    >
      <InterestPicker
        interests={interests}
        onChange={(nextInterests) => void saveInterests(nextInterests)}
      />
    </PreferenceEditor>
  );
}
