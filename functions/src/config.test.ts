import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, it } from "vitest";
import { ConfigError, readConfigValue, validateSettings, type Environment } from "./config";
import { createAdapters, readOptionOverrides } from "./createAdapters";
import { describeError } from "./http/describeError";

const EXAMPLE = parseEnv(
  readFileSync(new URL("../.env.example", import.meta.url), "utf8"),
) as Environment;

it("accepts the example settings", () => {
  expect(() => validateSettings(EXAMPLE)).not.toThrow();
});

it("names every missing or invalid setting", () => {
  const environment = { ...EXAMPLE, MAIL_FROM: "", SPEECH_URL: "localhost:8880" };
  expect(() => validateSettings(environment)).toThrow(
    "MAIL_FROM is not set; SPEECH_URL is not an HTTP(S) URL",
  );
});

it("refuses a short server secret", () => {
  expect(() => readConfigValue({ SERVER_SECRET: "hunter2" }, "SERVER_SECRET")).toThrow(
    new ConfigError("SERVER_SECRET must have at least 32 characters"),
  );
});

it("logs the name of the value that an adapter lacks", async () => {
  const error: unknown = await createAdapters(EXAMPLE)
    .getMailer()
    .catch((cause: unknown) => cause);
  expect(describeError(error).configProblem).toBe("SMTP_URL is not set");
});

it("overrides only the options that are set", () => {
  expect(readOptionOverrides({ LANGUAGE_MODEL_CONCURRENCY: "4" })).toEqual({
    auth: {},
    rewrite: { maxConcurrentCalls: 4 },
  });
});
