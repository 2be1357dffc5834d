import { listChanges, type Article } from "@softspoken/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconBadge } from "../../components/ui/IconBadge";
import { IconButton } from "../../components/ui/IconButton";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { useArticle } from "../feed/useArticle";
import { useStoredRewrite } from "../rewrite/useStoryVersion";
import { describeKeptDetails } from "./articleText";
import { ChangeList } from "./ChangeList";
import { KeptFacts } from "./KeptFacts";

function MissingRewrite(): ReactNode {
  return (
    <EmptyState
      icon="git-compare-outline"
      title="Nothing to compare"
      message="There’s no rewritten version of this story for your current mood."
      action={{ label: "Go back", onPress: goBack }}
    />
  );
}

function RewriteDetails({ article }: { article: Article }): ReactNode {
  const rewrite = useStoredRewrite(article);
  const changes = rewrite ? listChanges(rewrite) : [];
  if (rewrite === null || changes.length === 0) return <MissingRewrite />;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconBadge icon="shield-checkmark" size={46} />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {describeKeptDetails(rewrite.facts.length)}
          </Text>
          <Text variant="small" color="textMuted">
            Checked against the original
          </Text>
        </View>
        <IconButton
          label="Close details"
          icon="close"
          color="textMuted"
          onPress={goBack}
          className="-mr-2 self-start"
        />
      </View>
      <KeptFacts facts={rewrite.facts} />
      <ChangeList changes={changes} />
      <Text variant="caption" color="textMuted" className="px-1 pt-4">
        Rewritten by AI. The check can miss a shift in meaning, so the original is always one tap
        away.
      </Text>
    </>
  );
}

export function DetailsSheet(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = useArticle(articleId);
  return (
    <Sheet label="Details kept" onClose={goBack}>
      {article ? <RewriteDetails article={article} /> : <MissingRewrite />}
    </Sheet>
  );
}
