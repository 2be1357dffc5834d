import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { EmptyState } from "../../components/ui/EmptyState";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { useSetting } from "../settings/useSettings";
import { FeedSkeleton } from "./FeedSkeleton";
import { describeFeedError, describeMutedStories } from "./feedWording";
import type { FeedContent } from "./useFeedContent";

/** Says why a tab has no stories, and what to do next. */
export function FeedEmptyState({ content }: { content: FeedContent }): ReactNode {
  const { isLoading, errorCode, refreshFeed } = useStore(useSession().feed);
  const regionCode = useSetting("regionCode");
  const isOnline = useIsOnline();
  const refreshAction = { onPress: () => void refreshFeed(), isLoading };

  if (content.tab === "local" && regionCode === null) {
    return (
      <EmptyState
        icon="location-outline"
        accent="accentBlue"
        title="Add a region in Settings"
        message="You’ll get nearby stories and the weather. We never ask for your exact location."
        action={{ label: "Choose a region", onPress: () => router.navigate("/preferences/region") }}
      />
    );
  }
  if (content.mutedCount > 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        accent="accentPurple"
        title="Everything here is muted"
        message={describeMutedStories(content.mutedCount)}
        action={{
          label: "Edit muted words",
          onPress: () => router.navigate("/preferences/muted-words"),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        accent="accentAmber"
        title="You’re offline"
        message="No stories are saved here yet. They’ll load as soon as you’re connected."
      />
    );
  }
  if (errorCode !== null) {
    return (
      <EmptyState
        icon="newspaper-outline"
        accent="accentAmber"
        title="Your stories didn’t load"
        message={describeFeedError(errorCode)}
        action={{ label: "Try again", ...refreshAction }}
      />
    );
  }
  if (!content.isLoaded) return <FeedSkeleton />;
  return (
    <EmptyState
      icon="leaf-outline"
      title="All quiet for now"
      message={
        content.tab === "local"
          ? "There are no recent stories from your region. Check again a little later."
          : "There are no recent stories in your interests. Check again later, or add more in Settings."
      }
      action={{ label: "Check for new stories", ...refreshAction }}
    />
  );
}
