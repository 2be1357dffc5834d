import { expect, type Locator, type Page } from "@playwright/test";
import { serializeExportFile, type History } from "@softspoken/domain";
import { getButton, getTab, getText } from "./steps";

export function getHistoryEntries(page: Page): Locator {
  return page.getByTestId("history-entry").filter({ visible: true });
}

export function getMoodTile(page: Page, mood: string): Locator {
  return page.getByRole("radio", { name: mood, exact: true });
}

export function getCustomMoodField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Or use your own words" });
}

export function getNoteField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Note" });
}

/** Starts on a tab, and ends on Settings. */
export async function importFile(page: Page, buffer: Buffer): Promise<void> {
  await getTab(page, "Settings").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Import/).click();
  await (await fileChooser).setFiles({ name: "export.json", mimeType: "application/json", buffer });
}

/** Starts on a tab, and ends on Patterns. */
export async function importHistory(page: Page, history: History): Promise<void> {
  await importFile(page, Buffer.from(serializeExportFile(history, new Date())));
  await expect(getText(page, `Imported ${history.entries.length} entries.`)).toBeVisible();
  await getTab(page, "Patterns").click();
}
