import { getDisplayMood, type CheckIn, type DisplayMood } from "@softspoken/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../../session/SessionContext";

type ActiveMood = DisplayMood & Pick<CheckIn, "intensity" | "createdAt">;

/** Returns the latest check-in's mood, with a `name` that is safe to show and to send. */
export function useActiveMood(): ActiveMood | null {
  return useStore(
    useSession().history,
    useShallow(({ activeCheckIn }) => {
      if (activeCheckIn === null) return null;
      const { intensity, createdAt } = activeCheckIn;
      return { ...getDisplayMood(activeCheckIn), intensity, createdAt };
    }),
  );
}
