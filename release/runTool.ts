import { execFile } from "node:child_process";
import { mkdtempSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "..");
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "mobile");

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), "softspoken-release-"));
}

/** Resolves to the standard output, and rejects on a non-zero exit code. */
export async function runTool(
  cwd: string,
  command: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const env = {
    ...process.env,
    NODE_ENV: "production",
    METADATA_SERVER_DETECTION: "none",
    ...environment,
  } as const;
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 64 * 1024 * 1024 }))
    .stdout;
}

export function runExpo(args: string[]): Promise<string> {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return runTool(MOBILE_DIRECTORY, process.execPath, [expoCli, ...args], {
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  });
}
