import type { ReactNode } from "react";
import { View } from "react-native";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";

/** The round "C", as the card's toggle and its hint draw it. */
export function ToggleMark({
  isOn,
  isBusy = false,
}: {
  isOn: boolean;
  isBusy?: boolean;
}): ReactNode {
  const colorClass = isOn ? "border-primary bg-primary" : "border-border bg-surface";
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-full border ${colorClass}`}
    >
      {isBusy ? (
        <Spinner color="onPrimary" />
      ) : (
        <Text
          variant="bodyStrong"
          color={isOn ? "onPrimary" : "primary"}
          maxFontSizeMultiplier={1.3}
        >
          C
        </Text>
      )}
    </View>
  );
}
