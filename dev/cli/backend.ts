import { context as createBuildContext } from "esbuild";
import { rmSync } from "node:fs";
import path from "node:path";
import { getBundleOptions, writeFunctionsManifest } from "../../functions/scripts/bundleFunctions";
import { validateSettings, type Environment } from "../../functions/src/config";
import { PORTS } from "../addresses";
import { startStandIns } from "../standIns/startStandIns";
import type { RunningProcess } from "./childProcess";
import { DEV_DIRECTORY } from "./directories";
import { startEmulators } from "./emulators";
import { assertEmulatorPrerequisites, assertPortsFree } from "./prerequisites";
import type { CommandScope } from "./runCommand";
import { seedTestLogins } from "./seedTestLogins";

interface BackendSettings {
  stateDirectory: string;
  environment: Environment;
  host?: string;
  onCode: (email: string, code: string) => void;
}

/** Rebuilds the development functions whenever their source changes. */
async function watchFunctions(scope: CommandScope, outputDirectory: string): Promise<void> {
  rmSync(outputDirectory, { recursive: true, force: true });
  writeFunctionsManifest(outputDirectory);
  const build = await createBuildContext(
    getBundleOptions(path.join(DEV_DIRECTORY, "server/index.ts"), outputDirectory),
  );
  // Ctrl-C also reaches esbuild's own process, after which dispose never settles.
  scope.onExit(() => void build.dispose());
  await build.rebuild();
  await build.watch();
}

/** Starts the stand-ins and the three emulators, and resolves to the emulators' process. */
export async function startBackend(
  scope: CommandScope,
  { stateDirectory, environment, host, onCode }: BackendSettings,
): Promise<RunningProcess> {
  const { standIns, smtp, functions, firestore, auth } = PORTS;
  validateSettings(environment);
  assertEmulatorPrerequisites();
  await assertPortsFree({ standIns, smtp, functions, firestore, auth });

  const standInServer = await startStandIns(onCode);
  scope.onExit(() => standInServer.close());
  await watchFunctions(scope, path.join(stateDirectory, "functions"));
  const emulators = await startEmulators(scope, {
    stateDirectory,
    emulators: ["auth", "firestore", "functions"],
    host,
    environment,
  });
  await seedTestLogins(environment);
  return emulators;
}
