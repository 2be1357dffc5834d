import {
  getArticleText,
  groupParagraphs,
  splitParagraphs,
  type Article,
  type RewrittenParagraph,
} from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FadeIn } from "../../components/ui/FadeIn";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import type { StoryVersion } from "../rewrite/useStoryVersion";
import { ArticleEnding } from "./ArticleEnding";

const FALLBACK_LABELS = { all: "Left as written", part: "Partly left as written" };

function Paragraph({ text, fallback }: RewrittenParagraph): ReactNode {
  const content = (
    <Text selectable variant="articleBody">
      {text}
    </Text>
  );
  if (fallback === "none") return content;
  return (
    <View className="gap-1 border-l-2 border-accentAmber/50 pl-3.5">
      <Text variant="captionStrong" color="accentAmber">
        {FALLBACK_LABELS[fallback]}
      </Text>
      {content}
    </View>
  );
}

function listParagraphs(article: Article, version: StoryVersion): RewrittenParagraph[] {
  if (version.status === "rewritten") return groupParagraphs(version.rewrite.passages);
  return splitParagraphs(getArticleText(article)).map((text) => ({ text, fallback: "none" }));
}

export function ArticleBody({
  article,
  version,
}: {
  article: Article;
  version: StoryVersion;
}): ReactNode {
  if (version.status === "generating") {
    return (
      <View className="gap-9 pt-1.5">
        <Skeleton lineWidths={["100%", "96%", "100%", "58%"]} />
        <Skeleton lineWidths={["100%", "92%", "98%", "40%"]} />
      </View>
    );
  }
  const isRewritten = version.status === "rewritten";
  return (
    <FadeIn key={isRewritten ? "rewritten" : "original"}>
      <View testID="article-body" className="gap-4">
        {listParagraphs(article, version).map((paragraph, index) => (
          <Paragraph key={index} {...paragraph} />
        ))}
      </View>
      <ArticleEnding article={article} isRewritten={isRewritten} />
    </FadeIn>
  );
}
