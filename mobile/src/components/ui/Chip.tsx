import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A short label in a pill. Wrap it in a Touchable to make it a control. */
export function Chip({ label, leading, trailing }: ChipProps): ReactNode {
  return (
    <View className="min-h-9 max-w-full flex-row items-center gap-2 rounded-control border border-border bg-surface px-3 py-1.5">
      {leading}
      <Text variant="smallMedium" className="min-w-0 shrink">
        {label}
      </Text>
      {trailing}
    </View>
  );
}
