import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useSession } from "../../session/SessionContext";

/** Updates each minute, and when the app's status changes, as timers stop in the background. */
export function useCurrentTime(): Date {
  const { appStatus } = useSession();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const intervalId = setInterval(updateTime, millisecondsInMinute);
    const unsubscribe = appStatus.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appStatus]);

  return now;
}
