import type { Article } from "@softspoken/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TopBar } from "../../components/ui/TopBar";
import { EmotionalLabel } from "../feed/EmotionalLabel";
import { StoryMeta } from "../feed/StoryMeta";
import { useArticle } from "../feed/useArticle";
import { useCurrentTime } from "../feed/useCurrentTime";
import { useSelectVersion } from "../rewrite/useSelectVersion";
import { useStoryVersion } from "../rewrite/useStoryVersion";
import { ArticleBody } from "./ArticleBody";
import { ArticleFooter } from "./ArticleFooter";
import { ArticleHeadline } from "./ArticleHeadline";
import { describeLength, getVisibleText } from "./articleText";
import { ArticleTopBar } from "./ArticleTopBar";
import { useArticleOpening } from "./useArticleOpening";
import { VersionNotice } from "./VersionNotice";

export function ArticleScreen(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = useArticle(articleId);
  return article ? <ArticleReader key={article.id} article={article} /> : <MissingArticle />;
}

function MissingArticle(): ReactNode {
  return (
    <Screen header={<TopBar />}>
      <EmptyState
        icon="newspaper-outline"
        title="This story has moved on"
        message="It’s no longer saved on this phone. Your feed has the latest stories."
        action={{ label: "Back to the feed", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}

function ArticleReader({ article }: { article: Article }): ReactNode {
  // Fixed at opening, so that a mood that turns 6 hours old does not swap the text mid-read.
  const [openedAt] = useState(() => new Date());
  const state = useStoryVersion(article, openedAt);
  const { selectOriginal, selectRewritten } = useSelectVersion(article);
  const now = useCurrentTime();
  const [isScrolled, setIsScrolled] = useState(false);
  useArticleOpening(article, state);

  const { version, isRewrittenSelected, disabledReason } = state;
  return (
    <Screen isScrollable={false} header={<ArticleTopBar article={article} />}>
      <ScrollView
        className={`border-t ${isScrolled ? "border-border" : "border-transparent"}`}
        contentContainerClassName="px-gutter pb-8 pt-2"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        <View className="gap-2 pb-4">
          <StoryMeta article={article} now={now} suffix={describeLength(article)} />
          <ArticleHeadline title={getVisibleText(article, version).title} version={version} />
        </View>
        <View className="gap-3">
          <EmotionalLabel label={article.label} variant="full" />
          <SegmentedControl
            label="Version"
            segments={[
              { value: false, label: "Original" },
              { value: true, label: "Rewritten", disabledReason },
            ]}
            value={isRewrittenSelected}
            onChange={(isRewritten) => (isRewritten ? selectRewritten() : selectOriginal())}
          />
        </View>
        <VersionNotice article={article} state={state} onSelectRewritten={selectRewritten} />
        <ArticleBody article={article} version={version} />
      </ScrollView>
      <ArticleFooter article={article} version={version} />
    </Screen>
  );
}
