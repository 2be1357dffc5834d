import { createEmailAddress, dropConnection } from "../support/backend";
import { getButton, getStoryCards, getTab, getText, signIn, startReading } from "../support/steps";
import { expect, test } from "../support/test";

test(
  "Setup follows the first sign-in and cannot finish until an interest is chosen",
  { tag: "@acceptance" },
  async ({ page }) => {
    await signIn(page);
    await expect(getText(page, "What do you want to keep up with?")).toBeVisible();
    await getTab(page, "Step 3: Narrator").click();
    await expect(getButton(page, "Finish")).toBeDisabled();

    await getTab(page, "Step 1: Interests").click();
    await page.getByRole("checkbox", { name: "World" }).click();
    await getTab(page, "Step 3: Narrator").click();
    await getButton(page, "Finish").click();

    await expect(getButton(page, "Save and read")).toBeVisible();
  },
);

test("a signed-in reader reaches the cached feed while the backend is down", async ({ page }) => {
  await startReading(page);
  const headline = await getStoryCards(page).first().getByRole("link").innerText();

  await page.route(/:(5001|9099)\//, dropConnection);
  await page.reload();

  await expect(getStoryCards(page).first().getByRole("link")).toContainText(
    headline.split("\n").at(-1) ?? headline,
  );
});

test("a second account on the phone starts from Setup", async ({ page }) => {
  await startReading(page);
  await getTab(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Email me a code")).toBeVisible();

  await signIn(page, createEmailAddress());

  await expect(getText(page, "Choose at least one to continue")).toBeVisible();
});
