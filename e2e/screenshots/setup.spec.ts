import { captureMainScreen, captureState } from "../support/capture";
import { getButton, getTab, getText, signIn } from "../support/steps";
import { expect, test } from "../support/test";

test("setup", async ({ page }) => {
  const toggleInterests = async (names: string[]) => {
    for (const name of names) await page.getByRole("checkbox", { name, exact: true }).click();
  };
  await signIn(page);
  await expect(getButton(page, "Next")).toBeDisabled();
  await captureState(page, "setup-no-interest");

  await toggleInterests(["World", "Business", "Science", "Good news"]);
  await captureMainScreen(page, "setup-interests");

  await toggleInterests(["Politics", "Technology", "Health", "Environment", "Culture"]);
  await expect(getText(page, "You can keep up to 8")).toBeVisible();
  await captureState(page, "setup-ninth-interest");
  await expect(getText(page, "You can keep up to 8")).toBeHidden();

  await getButton(page, "Next").click();
  await captureMainScreen(page, "setup-region");

  await getButton(page, "Suggest from my phone’s settings").click();
  await page.getByRole("radio", { name: "Birmingham" }).first().click();
  await captureState(page, "setup-region-detected");

  const searchField = page.getByRole("textbox", { name: "Search regions" });
  await searchField.fill("new");
  await captureState(page, "setup-region-search");
  await searchField.fill("Atlantis");
  await captureState(page, "setup-region-no-match");

  await getButton(page, "Skip").click();
  await captureMainScreen(page, "setup-narrator-region-skipped");

  await getTab(page, "Step 1: Interests").click();
  await getButton(page, "Back").click();
  await captureState(page, "setup-change-account");
});
