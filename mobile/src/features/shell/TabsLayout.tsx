import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useCheckInPrompt } from "../checkIn/useCheckInPrompt";
import { MiniPlayer } from "../player/MiniPlayer";

const TABS: { name: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: "index", label: "Feed", icon: "newspaper-outline", selectedIcon: "newspaper" },
  { name: "patterns", label: "Patterns", icon: "analytics-outline", selectedIcon: "analytics" },
  { name: "settings", label: "Settings", icon: "settings-outline", selectedIcon: "settings" },
];

export function TabsLayout(): ReactNode {
  useCheckInPrompt();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

/** The mini player is laid out with the tabs, so it never covers a screen's content. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
      <MiniPlayer />
      <View role="tablist" className="flex-row border-t border-border">
        {TABS.map(({ name, label, icon, selectedIcon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? "primary" : "textMuted";
          const selectTab = (): void => {
            navigation.emit({
              type: "tabPress",
              target: state.routes[index]?.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              className="flex-1 items-center gap-0.5 py-2"
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
