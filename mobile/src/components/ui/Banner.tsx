import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

export interface BannerProps {
  icon: IconName;
  accent?: Accent;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  accent = "accentAmber",
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${accent}Muted`];
  useAnnouncement(title ?? message);
  return (
    <View className="flex-row items-center gap-3 rounded-control px-4" style={{ backgroundColor }}>
      <Icon name={icon} color={accent} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-36 py-3">
          {title && (
            <Text variant="smallStrong" color={accent}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="small" color={accent}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 justify-center"
          >
            <Text variant="smallStrong" color={accent} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
