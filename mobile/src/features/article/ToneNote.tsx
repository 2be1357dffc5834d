import { groupParagraphs, type CheckedRewrite } from "@softspoken/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MoodGlyph } from "../../components/brand/MoodGlyph";
import { Banner } from "../../components/ui/Banner";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { formatCount } from "../../formatCount";
import type { RewriteMood } from "../rewrite/rewriteMood";
import { describeKeptDetails } from "./articleText";

interface ToneNoteProps {
  articleId: string;
  rewrite: CheckedRewrite;
  mood: RewriteMood;
}

export function ToneNote({ articleId, rewrite, mood }: ToneNoteProps): ReactNode {
  const note = `Tone adjusted for: ${mood.name}`;
  const detailsLabel = describeKeptDetails(rewrite.facts.length);
  const fallbackCount = groupParagraphs(rewrite.passages).filter(
    (paragraph) => paragraph.fallback !== "none",
  ).length;
  useAnnouncement(note);
  return (
    <View className="py-1">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-2 pt-3">
          <View className="shrink-0">
            <MoodGlyph preset={mood.preset} width={26} />
          </View>
          <Text variant="small" color="textMuted" className="shrink">
            {note}
          </Text>
        </View>
        <Touchable
          label={detailsLabel}
          accessibilityHint="Shows what was checked and which words changed"
          onPress={() =>
            router.navigate({ pathname: "/details/[articleId]", params: { articleId } })
          }
          className="min-h-11 max-w-full flex-row items-center gap-1"
        >
          <Icon name="shield-checkmark" size={15} color="primary" />
          <Text variant="captionStrong" color="primary" className="shrink">
            {detailsLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="primary" />
        </Touchable>
      </View>
      {fallbackCount > 0 && (
        <View className="pb-3">
          <Banner
            icon="shield-outline"
            message={`We left ${formatCount(fallbackCount, "paragraph")} as written, because the new wording didn’t pass our check.`}
          />
        </View>
      )}
    </View>
  );
}
