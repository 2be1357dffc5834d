import { logger } from "firebase-functions/logger";
import { inspect } from "node:util";
import { onTestFinished, vi } from "vitest";

const LOG_METHODS = ["debug", "log", "info", "warn", "error"] as const;

/** Records logger and console calls until the test finishes. Returns a getter of their text. */
export function captureLogs(): () => string {
  const spies = LOG_METHODS.flatMap((method) => [
    vi.spyOn(logger, method).mockReturnValue(),
    vi.spyOn(console, method).mockReturnValue(),
  ]);
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  return () =>
    inspect(
      spies.flatMap((spy) => spy.mock.calls),
      { depth: null, maxStringLength: null },
    );
}
