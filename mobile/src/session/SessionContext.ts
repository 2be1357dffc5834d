import { useStore } from "zustand";
import { createRequiredContext } from "../createRequiredContext";
import type { Session } from "./openSession";

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");

export function useIsOnline(): boolean {
  return useStore(useSession().appStatus, (status) => status.isOnline);
}
