import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";

/** Reports whether the reader opened the story in the last 30 days. */
export function useIsRead(articleId: string): boolean {
  return useStore(useSession().history, ({ reads }) =>
    reads.some((read) => read.articleId === articleId),
  );
}
