import { setStandInBehavior } from "../support/backend";
import { getButton, getText, openStory, signIn, completeSetup } from "../support/steps";
import { expect, test } from "../support/test";

// A custom mood has a cache entry of its own, so each test reaches the language model.
test.beforeEach(async ({ page }) => {
  await signIn(page);
  await completeSetup(page, { interests: ["World"], region: null });
  await page.getByRole("textbox").fill("on edge");
  await getButton(page, "Save and read").click();
});

test.afterEach(() => setStandInBehavior("languageModel", {}));

test("a model that changes numbers leaves the original on screen at no charge", async ({
  page,
}) => {
  await setStandInBehavior("languageModel", { corruptNumberRate: 1 });

  await openStory(page);

  await expect(getText(page, "Couldn’t adjust tone safely").last()).toBeVisible();
  await page.reload();
  await expect(getText(page, "5 rewrites left today")).toBeVisible();
});

test("an overloaded model is reported, and the retry is charged once", async ({ page }) => {
  await setStandInBehavior("languageModel", { status: 503 });
  await openStory(page);
  await expect(getText(page, "Busy, try in a minute.").last()).toBeVisible();

  await setStandInBehavior("languageModel", {});
  await getButton(page, "Try again").last().click();

  await expect(getText(page, "Tone adjusted for: on edge").last()).toBeVisible();
  await expect(getText(page, "4 rewrites left today")).toBeVisible();
});
