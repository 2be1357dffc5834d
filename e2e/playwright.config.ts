import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";

const PREVIEW_URL = "http://localhost:8081";

function findChromium(): string {
  const executable =
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser || true").toString().trim();
  if (!executable)
    throw new Error("chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
  return executable;
}

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? "output/results",
  reporter: "list",
  // The tests share the stand-ins, whose behaviour some of them change.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: "node --import tsx dev/cli/serveTestPreview.ts",
    cwd: "..",
    url: PREVIEW_URL,
    // E2E_USE_DEV_SERVER=1 runs against `npm run dev`, to iterate on a test without an export.
    reuseExistingServer: process.env.E2E_USE_DEV_SERVER === "1",
    timeout: 900_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 60_000 },
  },
});
