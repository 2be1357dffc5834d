import { startProcess, type RunningProcess } from "./childProcess";
import { DEV_DIRECTORY } from "./directories";
import type { CommandScope } from "./runCommand";

/** Runs the Expo CLI on the development entry point, with no network access and no browser launch. */
export function startExpo(scope: CommandScope, args: string[]): RunningProcess {
  return startProcess(scope, process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    // dev/.env configures the functions, not the app.
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
    },
  });
}
