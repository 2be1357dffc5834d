import { isToday } from "date-fns/isToday";
import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";
import { useFormatTime } from "../../useFormatTime";

/** Returns a sentence that says when the daily rewrites reset. */
export function useRewriteResetText(): string {
  const resetsAt = useStore(useSession().entitlement, ({ current }) => current?.resetsAt);
  const formatTime = useFormatTime();
  if (resetsAt === undefined) return "They reset each day.";
  const resetDate = new Date(resetsAt);
  if (resetDate.getHours() === 0 && resetDate.getMinutes() === 0) return "They reset at midnight.";
  return `They reset at ${formatTime(resetDate)} ${isToday(resetDate) ? "today" : "tomorrow"}.`;
}
