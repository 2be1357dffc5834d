import { defaultExclude, defineConfig } from "vitest/config";

const EMULATOR_TESTS = "**/*.emulator.test.ts";

export default defineConfig({
  test: {
    silent: "passed-only",
    projects: [
      {
        test: {
          name: "unit",
          include: ["{domain,functions,mobile,dev,benchmarks}/**/*.test.ts"],
          exclude: [...defaultExclude, "**/dist/**", EMULATOR_TESTS],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "emulator",
          include: [EMULATOR_TESTS],
          env: { METADATA_SERVER_DETECTION: "none" },
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
      {
        test: {
          name: "release",
          include: ["release/**/*.test.ts"],
          // Metro processes share NativeWind's cache directory, so they must not overlap.
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
