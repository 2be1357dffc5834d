import { getArticleText, type Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { usePublisherLink } from "./usePublisherLink";

function describeOrigin({ source, bodyText, summary }: Article, isRewritten: boolean): string {
  if (bodyText !== null) {
    return isRewritten
      ? `AI rewrote this story from reporting by ${source}.`
      : `Reporting by ${source}.`;
  }
  const availablePart = summary === "" ? "the headline" : "a summary";
  const notice = `We have only ${availablePart} of this story from ${source}.`;
  return isRewritten ? `${notice} AI rewrote it.` : notice;
}

/** Says who wrote the text above, and links to the publisher. */
export function ArticleEnding({
  article,
  isRewritten,
}: {
  article: Article;
  isRewritten: boolean;
}): ReactNode {
  const { openLink } = usePublisherLink(article);
  const linkLabel = `Read the ${article.bodyText === null ? "full story" : "original"} at ${article.source}`;
  return (
    <Card className={`px-4 ${getArticleText(article) === "" ? "" : "mt-7"}`}>
      <Text variant="small" color="textMuted" className="py-3.5">
        {describeOrigin(article, isRewritten)}
      </Text>
      <View className="h-px bg-border" />
      <Touchable
        role="link"
        label={linkLabel}
        onPress={openLink}
        className="min-h-12 flex-row items-center gap-3 py-2"
      >
        <Text variant="smallStrong" color="primary" className="flex-1">
          {linkLabel}
        </Text>
        <Icon name="open-outline" size={18} color="primary" />
      </Touchable>
    </Card>
  );
}
