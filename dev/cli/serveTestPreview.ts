import express, { Router } from "express";
import path from "node:path";
import { PORTS } from "../addresses";
import { STAND_IN_ENVIRONMENT } from "../server/environment";
import { listenOnLoopback } from "../standIns/listenOnLoopback";
import { startBackend } from "./backend";
import { createTestStateDirectory } from "./directories";
import { startExpo } from "./expo";
import { assertPortsFree } from "./prerequisites";
import { runCommand } from "./runCommand";

// Serves an exported browser preview on an empty backend, for the end-to-end tests.
runCommand(async (scope) => {
  await assertPortsFree({ expo: PORTS.expo });
  const stateDirectory = createTestStateDirectory();
  const root = path.join(stateDirectory, "preview");

  const emulators = await startBackend(scope, {
    stateDirectory,
    environment: STAND_IN_ENVIRONMENT,
    onCode: () => undefined,
  });
  const exportCode = await startExpo(scope, ["export", "--platform", "web", "--output-dir", root])
    .exitCode;
  if (exportCode !== 0) throw new Error(`expo export exited with code ${exportCode}`);

  const router = Router()
    .use(express.static(root))
    .use((_request, response) => response.sendFile("index.html", { root }));
  const server = await listenOnLoopback([router], PORTS.expo);
  scope.onExit(() => server.close());
  process.exitCode = await emulators.exitCode;
});
