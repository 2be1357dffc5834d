import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs, parseEnv } from "node:util";
import type { Environment } from "../../functions/src/config";
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PREVIEW_URL, STAND_INS_URL } from "../addresses";
import { STAND_IN_ENVIRONMENT } from "../server/environment";
import { FREE_LOGIN_EMAIL, PREMIUM_LOGIN_EMAIL } from "../testLogins";
import { startBackend } from "./backend";
import { DEV_DIRECTORY, DEVELOPMENT_STATE_DIRECTORY } from "./directories";
import { startExpo } from "./expo";
import { assertPortsFree } from "./prerequisites";
import { runCommand } from "./runCommand";

function readEnvironment(): Environment {
  const file = path.join(DEV_DIRECTORY, ".env");
  return { ...STAND_IN_ENVIRONMENT, ...(existsSync(file) && parseEnv(readFileSync(file, "utf8"))) };
}

function printInstructions(isBackendOnly: boolean, isLan: boolean): void {
  const appLines = [
    `  Preview      ${PREVIEW_URL}`,
    "  On a phone   Install a development build once: cd dev && npx expo run:android --device --no-bundler (or run:ios).",
    isLan
      ? "               Then scan the QR code below. The backend is open to your local network."
      : "               Then restart with `npm run dev -- --lan` and scan the QR code.",
  ];
  const lines = [
    "\nSoftspoken is running. Ctrl-C stops everything.\n",
    ...(isBackendOnly ? [`  Functions    ${getFunctionsUrl(LOOPBACK_HOST)}`] : appLines),
    `  Inbox        ${STAND_INS_URL}/inbox (codes are also printed here)`,
    `  Sign in      with any address, or as ${FREE_LOGIN_EMAIL} or ${PREMIUM_LOGIN_EMAIL}`,
    `  Server log   ${path.relative(process.cwd(), DEVELOPMENT_STATE_DIRECTORY)}/emulators.log\n`,
  ];
  console.log(lines.join("\n"));
}

runCommand(async (scope) => {
  const { values } = parseArgs({
    options: { "backend-only": { type: "boolean" }, lan: { type: "boolean" } },
  });
  const { "backend-only": isBackendOnly = false, lan: isLan = false } = values;
  if (!isBackendOnly) await assertPortsFree({ expo: PORTS.expo });

  console.log("Starting the stand-ins and the Firebase emulators…");
  const emulators = await startBackend(scope, {
    stateDirectory: DEVELOPMENT_STATE_DIRECTORY,
    environment: readEnvironment(),
    host: isLan ? "0.0.0.0" : LOOPBACK_HOST,
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  printInstructions(isBackendOnly, isLan);

  const expoArgs = [
    "start",
    "--dev-client",
    "--port",
    String(PORTS.expo),
    isLan ? "--lan" : "--localhost",
  ];
  const processes = isBackendOnly ? [emulators] : [emulators, startExpo(scope, expoArgs)];
  process.exitCode = await Promise.race(processes.map(({ exitCode }) => exitCode));
});
