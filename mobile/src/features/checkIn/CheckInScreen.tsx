import { parseCheckInDraft, type CheckInDraft } from "@softspoken/domain";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { useSession } from "../../session/SessionContext";
import { EntryFormFooter } from "../history/EntryFormFooter";
import { useEntryForm } from "../history/useEntryForm";
import { CheckInFields } from "./CheckInFields";
import { MoodEffectBanner } from "./MoodEffectBanner";

export function CheckInScreen(): ReactNode {
  const { history } = useSession();
  const [draft, setDraft] = useState<CheckInDraft>({ preset: null, text: "", intensity: null });
  const mood = parseCheckInDraft(draft);
  const form = useEntryForm({ hasUnsavedText: Boolean(mood?.customText) });

  useEffect(() => history.getState().clearCheckInPrompt(), [history]);

  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between px-gutter">
          <Text variant="overline" color="textMuted">
            Check in
          </Text>
          <Button label="Not now" variant="quiet" size="small" onPress={goBack} />
        </View>
      }
      footer={
        <EntryFormFooter
          form={form}
          saveLabel="Save and read"
          saveEntry={mood && (() => history.getState().saveCheckIn(mood))}
        />
      }
    >
      <View className="max-w-[360px]">
        <PageTitle title="How are you feeling right now?" />
      </View>
      <View className="gap-5">
        <CheckInFields draft={draft} onChange={setDraft} />
        <MoodEffectBanner mood={mood} />
      </View>
    </Screen>
  );
}
