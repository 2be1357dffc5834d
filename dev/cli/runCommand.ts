import { once } from "node:events";

export interface CommandScope {
  /** Registers `stop` to run when the command ends. The last one registered runs first. */
  onExit: (stop: () => unknown) => void;
}

/** Runs `main` until it ends or is interrupted, prints a failure as one line, and stops what it started. */
export function runCommand(main: (scope: CommandScope) => Promise<unknown>): void {
  const stopCallbacks: (() => unknown)[] = [];
  const controller = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => controller.abort());
  const interruption = once(controller.signal, "abort");

  void Promise.race([main({ onExit: (stop) => stopCallbacks.unshift(stop) }), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    })
    .then(async () => {
      for (const stop of stopCallbacks) await stop();
      process.exit();
    });
}
