import { splitParagraphs, type Article } from "@softspoken/domain";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useIsRead } from "../history/useIsRead";
import { CardRewriteNote } from "../rewrite/CardRewriteNote";
import { RewriteToggle } from "../rewrite/RewriteToggle";
import { useStoryVersion, type StoryVersion } from "../rewrite/useStoryVersion";
import { EmotionalLabel } from "./EmotionalLabel";
import { describeStoryMeta, StoryMeta } from "./StoryMeta";
import { useCurrentTime } from "./useCurrentTime";

interface StoryCardProps {
  article: Article;
  /** A deferred story shows no excerpt, so its details stay out of sight until it is opened. */
  isDeferred: boolean;
}

function getCardText(article: Article, version: StoryVersion): { title: string; excerpt: string } {
  if (version.status === "rewritten") {
    const { title, passages } = version.rewrite;
    return { title, excerpt: passages[0]?.rewrite ?? "" };
  }
  const excerpt = article.summary || (splitParagraphs(article.bodyText ?? "")[0] ?? "");
  return { title: article.title, excerpt };
}

export const StoryCard = memo(function StoryCard({
  article,
  isDeferred,
}: StoryCardProps): ReactNode {
  const now = useCurrentTime();
  const state = useStoryVersion(article, now);
  const isRead = useIsRead(article.id);
  const { title, excerpt } = getCardText(article, state.version);
  const visibleExcerpt = isDeferred ? "" : excerpt;

  const openArticle = (): void =>
    router.navigate({ pathname: "/article/[articleId]", params: { articleId: article.id } });

  return (
    <View
      testID="story-card"
      className={`mx-gutter mb-3 rounded-card border border-border px-[18px] pb-3.5 ${isRead ? "bg-background" : "bg-surface"}`}
    >
      <Touchable
        role="link"
        label={`${isRead ? "Read. " : ""}${title}. ${describeStoryMeta(article, now)}`}
        accessibilityHint={visibleExcerpt}
        onPress={openArticle}
        className="gap-1.5 pb-2 pt-4"
      >
        <StoryMeta article={article} now={now} suffix={isRead ? "Read" : undefined} />
        <Text variant="cardTitle" color={isRead ? "textMuted" : "text"}>
          {title}
        </Text>
        {visibleExcerpt !== "" && (
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {visibleExcerpt}
          </Text>
        )}
      </Touchable>
      <CardRewriteNote state={state} />
      <View className="flex-row items-center gap-3">
        {/* Extends the card's tap area. Screen readers get the link above and the label itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openArticle}
          className="min-h-11 flex-1 justify-center py-2"
        >
          <EmotionalLabel label={article.label} variant="compact" />
        </Pressable>
        <RewriteToggle article={article} state={state} />
      </View>
    </View>
  );
});
