import { readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createTemporaryDirectory, runExpo } from "./runTool";

const MAX_BUNDLE_BYTES = 6_000_000;
/** The Hermes compiler has no Linux build for Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"];
  await runExpo([
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...bytecodeArgs,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("the %s release bundle", (platform) => {
  function getBundlePath() {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    return path.join(
      directory,
      readdirSync(directory).find((name) => !name.endsWith(".map")) ?? "",
    );
  }

  function readSourceMap() {
    return JSON.parse(readFileSync(`${getBundlePath()}.map`, "utf8")) as {
      sources: string[];
      sourcesContent: string[];
    };
  }

  it("contains the app's screens", () => {
    expect(readSourceMap().sources).toContainEqual(expect.stringContaining("FeedScreen.tsx"));
  });

  it("contains the compiled styles", () => {
    const { sources, sourcesContent } = readSourceMap();
    const stylesIndex = sources.findIndex((source) =>
      source.endsWith(`css-interop/.cache/${platform}.js`),
    );
    expect(sourcesContent[stylesIndex]).toContain("rounded-card");
  });

  it("contains no development, test or server module", () => {
    const ownSources = readSourceMap().sources.filter((source) => !source.includes("node_modules"));
    expect(
      ownSources.filter((source) => /(^|\/)(dev|test|functions)\/|\.test\./.test(source)),
    ).toEqual([]);
  });

  it("names no test login, emulator project or fake billing", () => {
    expect(
      readFileSync(getBundlePath(), "latin1").match(
        /example\.test|demo-softspoken|simulateBilling/,
      )?.[0],
    ).toBeUndefined();
  });

  it("is under 6 MB", () => {
    expect(statSync(getBundlePath()).size).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});
