import spawn from "cross-spawn";
import type { ChildProcess, SpawnOptions } from "node:child_process";
import { once } from "node:events";
import type { CommandScope } from "./runCommand";

export interface RunningProcess {
  child: ChildProcess;
  /** Resolves to the exit code, which is 1 when a signal ended the process. */
  exitCode: Promise<number>;
}

/** Starts a process that is interrupted, and waited for, when the command ends. */
export function startProcess(
  scope: CommandScope,
  command: string,
  args: string[],
  options: SpawnOptions,
): RunningProcess {
  const child = spawn(command, args, options);
  const exitCode = once(child, "exit").then(([code]) => (code as number | null) ?? 1);
  scope.onExit(() => {
    child.kill("SIGINT");
    return exitCode.catch(() => undefined);
  });
  return { child, exitCode };
}
