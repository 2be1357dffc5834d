import {
  createEmailAddress,
  dropConnection,
  fetchLatestCode,
  holdRequest,
  interceptFunction,
  respondWithError,
} from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { getButton, getText, requestCode } from "../support/steps";
import { expect, test } from "../support/test";

test("welcome", async ({ page }) => {
  await page.goto("/");
  const emailField = page.getByRole("textbox", { name: "Email address" });
  await expect(emailField).toBeVisible();
  await captureMainScreen(page, "welcome");

  await emailField.fill("sam@example");
  await getButton(page, "Email me a code").click();
  await captureState(page, "welcome-invalid-email");

  await emailField.fill("sam@example.test");
  await interceptFunction(page, "requestCode", dropConnection);
  await getButton(page, "Email me a code").click();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureState(page, "welcome-unreachable");

  await interceptFunction(page, "requestCode", respondWithError("rate_limited"));
  await getButton(page, "Try again").click();
  await expect(getText(page, "Busy, try in a minute.")).toBeVisible();
  await captureState(page, "welcome-busy");

  await interceptFunction(page, "requestCode", holdRequest);
  await getButton(page, "Try again").click();
  await captureState(page, "welcome-sending");
});

test("code entry", async ({ page }) => {
  const email = createEmailAddress();
  await page.goto("/");
  await requestCode(page, email);
  const codeField = page.getByRole("textbox", { name: "Sign-in code" });
  await codeField.fill("481");
  await captureMainScreen(page, "code");

  await codeField.fill((await fetchLatestCode(email)) === "481907" ? "481908" : "481907");
  await expect(getText(page, "4 tries left")).toBeVisible();
  await captureState(page, "code-wrong");

  const failures = [
    { name: "expired", respond: respondWithError("code_expired"), text: "has expired" },
    { name: "exhausted", respond: respondWithError("code_exhausted"), text: "too many tries" },
    { name: "busy", respond: respondWithError("rate_limited"), text: "Busy, try in a minute." },
    { name: "unreachable", respond: dropConnection, text: "couldn’t reach" },
  ];
  for (const [index, { name, respond, text }] of failures.entries()) {
    await interceptFunction(page, "verifyCode", respond);
    await codeField.fill(`52036${index}`);
    await expect(getText(page, text)).toBeVisible();
    await captureState(page, `code-${name}`);
  }

  await interceptFunction(page, "verifyCode", holdRequest);
  await getButton(page, "Try again").click();
  await captureState(page, "code-checking");
});
