import { RESEND_COOLDOWN_SECONDS } from "@softspoken/domain";
import { useEffect, useState } from "react";

/** Returns the seconds until a new code may be requested. It follows the clock, because timers pause while the reader is in their mail app. */
export function useResendCountdown(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
  const remainingSeconds = Math.max(0, RESEND_COOLDOWN_SECONDS - elapsedSeconds);
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCounting]);

  return remainingSeconds;
}
