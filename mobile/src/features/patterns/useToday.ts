import { formatISO } from "date-fns";
import { useCurrentTime } from "../feed/useCurrentTime";

/** Returns the phone's date as yyyy-MM-dd. A tab stays mounted across midnight and across travel. */
export function useToday(): string {
  return formatISO(useCurrentTime(), { representation: "date" });
}
