import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useSaveSettings, useSetting } from "../settings/useSettings";
import { ToggleMark } from "./ToggleMark";

/** Explains the "C" button until the reader dismisses it. */
export function ToggleHint(): ReactNode {
  const hasSeenToggleHint = useSetting("hasSeenToggleHint");
  const saveSettings = useSaveSettings();
  if (hasSeenToggleHint) return null;
  return (
    <View className="mx-gutter mb-3 flex-row items-center gap-3 rounded-card bg-primaryMuted px-4 py-2">
      <ToggleMark isOn />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text variant="small" className="grow basis-[11rem] py-1">
          Tap C to reword a story for your mood. Tap again for the original.
        </Text>
        <Button
          variant="link"
          size="small"
          label="Got it"
          onPress={() => void saveSettings({ hasSeenToggleHint: true })}
        />
      </View>
    </View>
  );
}
