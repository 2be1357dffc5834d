import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "../../theme/colors";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ icon, accent, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-6">
      <View className="mb-2 rounded-[40px] bg-surfaceMuted p-4">
        <IconBadge icon={icon} accent={accent} size={72} />
      </View>
      <Text role="heading" variant="headline" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" className="mt-3 self-stretch" {...action} />}
    </View>
  );
}
