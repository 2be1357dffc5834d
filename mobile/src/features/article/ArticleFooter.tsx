import type { Article } from "@softspoken/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { ListenButton } from "../player/ListenButton";
import { MiniPlayer } from "../player/MiniPlayer";
import type { StoryVersion } from "../rewrite/useStoryVersion";
import { getVisibleText } from "./articleText";

/** The window width, at the default text size, below which the two labels do not share a row. */
const MIN_SINGLE_ROW_WIDTH = 230;

export function ArticleFooter({
  article,
  version,
}: {
  article: Article;
  version: StoryVersion;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const isRewritten = version.status === "rewritten";
  const openReflection = (): void =>
    router.navigate({ pathname: "/reflect/[articleId]", params: { articleId: article.id } });

  return (
    <View className="border-t border-border pb-3 pt-1">
      <MiniPlayer />
      <View className="flex-row flex-wrap gap-2.5 px-gutter pt-2">
        <ListenButton
          source={{ article, ...getVisibleText(article, version), isRewritten }}
          isDisabled={version.status === "generating"}
        />
        <View className={isStacked ? "w-full" : "flex-1"}>
          <Button
            variant="secondary"
            icon="leaf-outline"
            label="Reflect"
            onPress={openReflection}
            className="grow"
          />
        </View>
      </View>
    </View>
  );
}
