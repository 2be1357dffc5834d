import { SECTION_NAMES, type Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { Text } from "../../components/ui/Text";
import { describeAge, formatAge } from "./formatAge";

/** Returns the section, publisher and age as a screen reader speaks them. */
export function describeStoryMeta({ section, source, publishedAt }: Article, now: Date): string {
  return `${SECTION_NAMES[section]}, ${source}, ${describeAge(publishedAt, now)}`;
}

interface StoryMetaProps {
  article: Article;
  now: Date;
  suffix?: string;
}

export function StoryMeta({ article, now, suffix }: StoryMetaProps): ReactNode {
  const details = [article.source, formatAge(article.publishedAt, now), suffix].filter(Boolean);
  return (
    <Text
      variant="caption"
      color="textMuted"
      aria-label={[describeStoryMeta(article, now), suffix].filter(Boolean).join(", ")}
    >
      <Text variant="overline" color="primary">
        {SECTION_NAMES[article.section]}
      </Text>
      {` · ${details.join(" · ")}`}
    </Text>
  );
}
