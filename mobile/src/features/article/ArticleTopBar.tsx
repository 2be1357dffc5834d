import type { Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { TopBar } from "../../components/ui/TopBar";
import { formatCount } from "../../formatCount";
import { useUsage } from "../paywall/useEntitlement";
import { usePublisherLink } from "./usePublisherLink";

function RewritesLeft(): ReactNode {
  const usage = useUsage("rewrite");
  if (usage === null) return null;
  const { remainingCount } = usage;
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={1.4}
      className="flex-1 pr-2 text-right"
    >
      {remainingCount === 0 ? "No rewrites" : formatCount(remainingCount, "rewrite")} left today
    </Text>
  );
}

export function ArticleTopBar({ article }: { article: Article }): ReactNode {
  const { openLink, shareLink } = usePublisherLink(article);
  return (
    <TopBar>
      <RewritesLeft />
      <IconButton label={`Open at ${article.source}`} icon="open-outline" onPress={openLink} />
      <IconButton label="Share the original link" icon="share-outline" onPress={shareLink} />
    </TopBar>
  );
}
