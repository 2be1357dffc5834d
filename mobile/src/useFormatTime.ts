import { format } from "date-fns/format";
import { useServices } from "./services/ServicesContext";

/** Returns a function that formats a time of day with the phone's 12 or 24-hour clock. */
export function useFormatTime(): (date: Date) => string {
  const { uses24HourClock } = useServices().device.getLocale();
  return (date) => format(date, uses24HourClock ? "H:mm" : "h:mm aaa");
}
