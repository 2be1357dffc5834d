import type { Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { TopBar } from "../../components/ui/TopBar";
import { useUsage } from "../paywall/useEntitlement";
import { formatCount } from "./articleText";
import { usePublisherLink } from "./usePublisherLink";

function RewritesLeft(): ReactNode {
  const usage = useUsage("rewrite");
  if (usage === null) return null;
  const { remainingCount } = usage;
  return (
    <View className="rounded-control bg-surfaceMuted px-3 py-1.5">
      <Text variant="caption" color="textMuted" className="text-center">
        {remainingCount === 0 ? "No rewrites" : formatCount(remainingCount, "rewrite")} left today
      </Text>
    </View>
  );
}

export function ArticleTopBar({ article }: { article: Article }): ReactNode {
  const { openLink, shareLink } = usePublisherLink(article);
  return (
    <TopBar>
      <View className="flex-1 items-end pr-1">
        <RewritesLeft />
      </View>
      <IconButton label={`Open at ${article.source}`} icon="open-outline" onPress={openLink} />
      <IconButton label="Share the original link" icon="share-outline" onPress={shareLink} />
    </TopBar>
  );
}
