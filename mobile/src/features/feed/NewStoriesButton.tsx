import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/ui/Button";
import { FadeIn } from "../../components/ui/FadeIn";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { useSession } from "../../session/SessionContext";

/** Floats over the list while a background response is withheld. */
export function NewStoriesButton({ scrollToTop }: { scrollToTop: () => void }): ReactNode {
  const { feed } = useSession();
  const hasPendingStories = useStore(feed, (state) => state.pendingSnapshot !== null);
  useAnnouncement(hasPendingStories ? "New stories are ready" : null);
  if (!hasPendingStories) return null;

  function showNewStories(): void {
    feed.getState().showPendingStories();
    scrollToTop();
  }

  return (
    <View className="absolute bottom-3 self-center">
      <FadeIn>
        <View className="rounded-full bg-background p-1">
          <Button label="Show new stories" icon="arrow-up" size="small" onPress={showNewStories} />
        </View>
      </FadeIn>
    </View>
  );
}
