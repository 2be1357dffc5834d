import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center gap-2">
      <Icon name="alert-circle" size={16} color="accentRed" />
      <Text variant="small" color="accentRed" className="shrink">
        {message}
      </Text>
    </View>
  );
}
