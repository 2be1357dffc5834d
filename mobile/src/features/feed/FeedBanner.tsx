import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Banner, type BannerProps } from "../../components/ui/Banner";
import { MESSAGES } from "../../messages";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { useFormatTime } from "../../useFormatTime";

/** Says why the stories on screen may be out of date. */
export function FeedBanner({ isLoaded }: { isLoaded: boolean }): ReactNode {
  const banner = useBanner(isLoaded);
  if (banner === null) return null;
  return (
    <View className="px-gutter pb-3">
      <Banner {...banner} />
    </View>
  );
}

function useBanner(isLoaded: boolean): BannerProps | null {
  const { snapshot, isLoading, errorCode, refreshFeed } = useStore(useSession().feed);
  const isOnline = useIsOnline();
  const formatTime = useFormatTime();
  if (snapshot === null) return null;

  const savedAt = new Date(snapshot.fetchedAt);
  const message = isToday(savedAt)
    ? `Stories saved at ${formatTime(savedAt)}`
    : `Stories saved on ${format(savedAt, "d MMMM")}`;

  if (!isOnline) return { icon: "cloud-offline-outline", title: "Offline", message };
  if (isLoading && (errorCode !== null || !isLoaded)) {
    return { icon: "refresh", accent: "primary", title: "Refreshing your stories…", message };
  }
  if (errorCode !== null) {
    return {
      icon: "time-outline",
      title: errorCode === "rate_limited" ? MESSAGES.busy : "Couldn’t refresh",
      message,
      action: { label: "Try again", onPress: () => void refreshFeed() },
    };
  }
  if (snapshot.isStale) {
    return {
      icon: "time-outline",
      accent: "accentGray",
      message: "Some publishers aren’t answering, so their stories may be out of date.",
    };
  }
  return null;
}
