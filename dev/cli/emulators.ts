import { appendFileSync, copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { Environment } from "../../functions/src/config";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../addresses";
import { startProcess, type RunningProcess } from "./childProcess";
import { REPOSITORY_DIRECTORY } from "./directories";
import type { CommandScope } from "./runCommand";

/** The variables with which the Admin SDK finds the emulators and looks for no metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: "none",
};

interface EmulatorSettings {
  /** Holds the generated firebase.json, the logs, the saved data and a `functions` directory. */
  stateDirectory: string;
  emulators: ("auth" | "firestore" | "functions")[];
  /** The address of the emulators that the app calls. Firestore stays on loopback. */
  host?: string;
  environment?: Environment;
}

function writeFirebaseProject({
  stateDirectory,
  emulators,
  host = LOOPBACK_HOST,
}: EmulatorSettings): void {
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: emulators.includes("functions") ? { source: "functions" } : undefined,
    emulators: {
      auth: { host, port: PORTS.auth },
      functions: { host, port: PORTS.functions },
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
      ui: { enabled: false },
      // Each test file uses a Firestore project of its own.
      singleProjectMode: false,
    },
  };
  mkdirSync(stateDirectory, { recursive: true });
  writeFileSync(path.join(stateDirectory, "firebase.json"), JSON.stringify(config, null, 2));
  copyFileSync(
    path.join(REPOSITORY_DIRECTORY, "firestore.rules"),
    path.join(stateDirectory, "firestore.rules"),
  );
}

/** Resolves once the emulators accept requests. They save their data when the command ends. */
export async function startEmulators(
  scope: CommandScope,
  settings: EmulatorSettings,
): Promise<RunningProcess> {
  const { stateDirectory, emulators, environment } = settings;
  const logFile = path.join(stateDirectory, "emulators.log");
  writeFirebaseProject(settings);
  writeFileSync(logFile, "");
  mkdirSync(path.join(stateDirectory, "data"), { recursive: true });

  const args = [
    "emulators:start",
    "--non-interactive",
    "--project",
    PROJECT_ID,
    "--only",
    emulators.join(","),
    "--import=data",
    "--export-on-exit",
  ];
  const running = startProcess(scope, "firebase", args, {
    cwd: stateDirectory,
    env: {
      ...process.env,
      ...environment,
      METADATA_SERVER_DETECTION: "none",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
    stdio: ["ignore", "pipe", "pipe"],
    // In its own process group the CLI gets one interrupt; a second would make it skip the export.
    detached: true,
  });

  return new Promise((resolve, reject) => {
    const fail = (reason: string): void =>
      reject(new Error(`The Firebase emulators ${reason}. See ${logFile}`));
    function handleOutput(chunk: Buffer): void {
      appendFileSync(logFile, chunk);
      if (chunk.includes("Failed to load function definition"))
        fail("could not load the functions");
      if (chunk.includes("All emulators ready")) resolve(running);
    }
    running.child.stdout?.on("data", handleOutput);
    running.child.stderr?.on("data", handleOutput);
    running.exitCode.then(() => fail("stopped during start-up"), reject);
  });
}
