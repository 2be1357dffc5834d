import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Logo } from "../../components/brand/Logo";
import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { Touchable } from "../../components/ui/Touchable";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { describeDeferredStories, describeMutedStories } from "./feedWording";

interface CaughtUpProps {
  deferredCount: number;
  mutedCount: number;
  scrollToTop: () => void;
}

export function CaughtUp({ deferredCount, mutedCount, scrollToTop }: CaughtUpProps): ReactNode {
  const { feed } = useSession();
  const isLoading = useStore(feed, (state) => state.isLoading);
  const isOnline = useIsOnline();

  async function checkForStories(): Promise<void> {
    const result = await feed.getState().refreshFeed();
    if (result === "unchanged") showToast("No new stories just now.");
    // New stories and the failure banner both appear at the top.
    if (result === "updated" || result === "failed") scrollToTop();
  }

  return (
    <View className="items-center gap-1.5 px-10 pb-7 pt-5">
      <Logo width={64} />
      <Text role="heading" variant="headline" className="text-center">
        You’re caught up
      </Text>
      <Text variant="small" color="textMuted" className="max-w-64 text-center">
        {deferredCount > 0
          ? describeDeferredStories(deferredCount)
          : "This is a good place to stop."}
      </Text>
      {isOnline && (
        <Button
          label="Check for new stories"
          variant="secondary"
          size="small"
          icon="refresh"
          isLoading={isLoading}
          onPress={() => void checkForStories()}
          className="mt-2.5"
        />
      )}
      {mutedCount > 0 && (
        <Touchable
          label={describeMutedStories(mutedCount)}
          accessibilityHint="Opens your muted words"
          onPress={() => router.navigate("/preferences/muted-words")}
          className="min-h-11 max-w-full flex-row items-center gap-1.5"
        >
          <Icon name="eye-off-outline" size={14} color="textMuted" />
          <Text variant="caption" color="textMuted" className="shrink underline">
            {describeMutedStories(mutedCount)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
