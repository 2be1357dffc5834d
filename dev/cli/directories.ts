import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

export const DEV_DIRECTORY = path.join(__dirname, "..");
export const REPOSITORY_DIRECTORY = path.join(DEV_DIRECTORY, "..");

/** Keeps the accounts between runs. The Functions emulator would not watch a hidden directory. */
export const DEVELOPMENT_STATE_DIRECTORY = path.join(DEV_DIRECTORY, "state/development");

/** Returns an empty state directory, so that tests never see or change development data. */
export function createTestStateDirectory(): string {
  const directory = path.join(DEV_DIRECTORY, "state/test");
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}
