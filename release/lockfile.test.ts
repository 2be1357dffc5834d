import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, it } from "vitest";
import { REPOSITORY_DIRECTORY } from "./runTool";

it("names no registry host", () => {
  const lockfile = readFileSync(path.join(REPOSITORY_DIRECTORY, "package-lock.json"), "utf8");
  expect(lockfile.match(/"resolved": "https?:[^"]+"/g)).toBeNull();
});
