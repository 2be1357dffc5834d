import { parseReflectionDraft, type Article, type ReflectionDraft } from "@softspoken/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../session/SessionContext";
import { useArticle } from "../feed/useArticle";
import { useCurrentTime } from "../feed/useCurrentTime";
import { EntrySheet, NotFoundSheet } from "../history/EntrySheet";
import { useStoryVersion } from "../rewrite/useStoryVersion";
import { ReflectionFields } from "./ReflectionFields";

export function ReflectionSheet(): ReactNode {
  const article = useArticle(useLocalSearchParams<{ articleId: string }>().articleId);
  return article ? (
    <ReflectionForm article={article} />
  ) : (
    <NotFoundSheet
      title="That story has left your feed"
      message="Open another story to reflect on it."
    />
  );
}

function ReflectionForm({ article }: { article: Article }): ReactNode {
  const { history } = useSession();
  const { version } = useStoryVersion(article, useCurrentTime());
  // The headline as the reader saw it, so that a softened one does not return in its original form.
  const { title } = version.status === "rewritten" ? version.rewrite : article;
  const [draft, setDraft] = useState<ReflectionDraft>({ preset: null, text: "" });
  const answer = parseReflectionDraft(draft);
  return (
    <EntrySheet
      title="How do you feel after this?"
      subtitle={title}
      hasUnsavedText={draft.text.trim() !== ""}
      saveEntry={answer && (() => history.getState().saveReflection({ ...article, title }, answer))}
    >
      <ReflectionFields draft={draft} onChange={setDraft} />
    </EntrySheet>
  );
}
