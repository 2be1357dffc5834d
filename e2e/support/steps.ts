import { expect, type Locator, type Page } from "@playwright/test";
import { createEmailAddress, fetchLatestCode } from "./backend";

/** Screens lower in the stack stay mounted, so every locator is limited to visible elements. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole("tab", { name, exact: true }).filter({ visible: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await getButton(page, "Email me a code").click();
  await expect(getText(page, "Check your email")).toBeVisible();
}

export async function signIn(page: Page, email = createEmailAddress()): Promise<void> {
  await page.goto("/");
  await requestCode(page, email);
  await page.getByRole("textbox", { name: "Sign-in code" }).fill(await fetchLatestCode(email));
}

interface SetupChoices {
  interests?: string[];
  /** A region's name, or null to skip the step. */
  region?: string | null;
}

export async function completeSetup(
  page: Page,
  {
    interests = ["World", "Business", "Science", "Good news"],
    region = "Leeds",
  }: SetupChoices = {},
): Promise<void> {
  for (const name of interests) await page.getByRole("checkbox", { name, exact: true }).click();
  await getButton(page, "Next").click();
  if (region === null) {
    await getButton(page, "Skip").click();
  } else {
    await page.getByRole("textbox", { name: "Search regions" }).fill(region);
    await page.getByRole("radio", { name: region }).first().click();
    await getButton(page, "Next").click();
  }
  await getButton(page, "Finish").click();
}

/** Starts on the check-in screen. */
export async function checkIn(page: Page, mood: string): Promise<void> {
  await page.getByRole("radio", { name: mood, exact: true }).click();
  await getButton(page, "Save and read").click();
  await expect(getButton(page, "Save and read")).toBeHidden();
}

/** Takes a new reader from a fresh install to the feed. A `mood` of null dismisses the check-in. */
export async function startReading(
  page: Page,
  {
    email,
    mood = "Anxious",
    ...setup
  }: SetupChoices & { email?: string; mood?: string | null } = {},
): Promise<void> {
  await signIn(page, email);
  await completeSetup(page, setup);
  if (mood === null) await getButton(page, "Not now").click();
  else await checkIn(page, mood);
}

export function getStoryCards(page: Page): Locator {
  return page.getByTestId("story-card").filter({ visible: true });
}

export async function openStory(page: Page, cardIndex = 0): Promise<void> {
  await getStoryCards(page).nth(cardIndex).getByRole("link").click();
  await expect(getTab(page, "Original")).toBeVisible();
}
