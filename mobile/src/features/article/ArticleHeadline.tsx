import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { FadeIn } from "../../components/ui/FadeIn";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import type { StoryVersion } from "../rewrite/useStoryVersion";

const CHARACTERS_PER_LINE = 30;
/** A longer headline is set smaller, so that the story still starts on the first screen. */
const LONG_HEADLINE_LENGTH = 140;
const SKELETON_WIDTHS: DimensionValue[] = ["96%", "88%", "94%", "56%"];

export function ArticleHeadline({
  title,
  version,
}: {
  title: string;
  version: StoryVersion;
}): ReactNode {
  if (version.status === "generating") {
    // As many lines as the headline is likely to fill, so that the controls below barely move.
    const lineCount = Math.ceil(title.length / CHARACTERS_PER_LINE);
    return (
      <View className="py-1.5">
        <Skeleton lineWidths={SKELETON_WIDTHS.slice(-lineCount)} lineHeight={19} />
      </View>
    );
  }
  return (
    <FadeIn key={title}>
      <Text
        selectable
        role="heading"
        testID="article-headline"
        variant={title.length > LONG_HEADLINE_LENGTH ? "cardTitle" : "headline"}
      >
        {title}
      </Text>
      {version.status === "rewritten" && version.rewrite.isTitleFallback && (
        <Text variant="captionStrong" color="accentAmber" className="pt-1.5">
          Headline left as written
        </Text>
      )}
    </FadeIn>
  );
}
