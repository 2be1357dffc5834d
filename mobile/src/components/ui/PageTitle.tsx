import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export function PageTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pb-5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children && <Text color="textMuted">{children}</Text>}
    </View>
  );
}
