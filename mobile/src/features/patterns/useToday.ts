import { formatISO } from "date-fns";
import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";

function getToday(): string {
  return formatISO(new Date(), { representation: "date" });
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** Returns the phone's date as yyyy-MM-dd. A tab stays mounted across midnight and across travel. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
