import type { ReactNode } from "react";
import { View } from "react-native";
import { Logo } from "../../components/brand/Logo";
import { Text } from "../../components/ui/Text";
import { CaughtUp } from "./CaughtUp";
import type { FeedRow } from "./feedRows";
import { StoryCard } from "./StoryCard";

interface FeedRowViewProps {
  row: FeedRow;
  mutedCount: number;
  scrollToTop: () => void;
}

export function FeedRowView({ row, mutedCount, scrollToTop }: FeedRowViewProps): ReactNode {
  switch (row.type) {
    case "story":
      return <StoryCard article={row.article} isDeferred={row.isDeferred} />;
    case "caughtUp":
      return (
        <CaughtUp
          deferredCount={row.deferredCount}
          mutedCount={mutedCount}
          scrollToTop={scrollToTop}
        />
      );
    case "divider":
      return (
        <View className="flex-row items-center gap-3 px-gutter pb-3">
          <View className="h-px flex-1 bg-border" />
          <Text role="heading" variant="overline" color="textMuted" className="shrink text-center">
            Heavier stories
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      );
    case "end":
      return (
        <View className="items-center gap-1.5 px-10 pb-8 pt-4">
          <Logo width={44} color="textMuted" />
          <Text variant="small" color="textMuted" className="text-center">
            That’s everything for now.
          </Text>
        </View>
      );
  }
}
