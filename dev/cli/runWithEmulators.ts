import { PORTS } from "../addresses";
import { startProcess } from "./childProcess";
import { createTestStateDirectory } from "./directories";
import { EMULATOR_ENVIRONMENT, startEmulators } from "./emulators";
import { assertEmulatorPrerequisites, assertPortsFree } from "./prerequisites";
import { runCommand } from "./runCommand";

// Runs the command in the arguments against empty Auth and Firestore emulators.
runCommand(async (scope) => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error("Usage: runWithEmulators <command> [arguments]");
  // An interrupted run must not count as a pass.
  process.exitCode = 1;

  assertEmulatorPrerequisites();
  await assertPortsFree({ auth: PORTS.auth, firestore: PORTS.firestore });
  await startEmulators(scope, {
    stateDirectory: createTestStateDirectory(),
    emulators: ["auth", "firestore"],
  });
  const env = { ...process.env, ...EMULATOR_ENVIRONMENT };
  process.exitCode = await startProcess(scope, command, args, { stdio: "inherit", env }).exitCode;
});
