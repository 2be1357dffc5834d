import { settingsSchema, type Settings } from "@softspoken/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createSignedInPhone, TEST_ACCOUNT, type FakePhone } from "../../../test/fakePhone";
import { renderApp } from "../../../test/renderApp";
import { MESSAGES } from "../../messages";
import { createReaderStorage } from "../../storage/readerStorage";
import { pressButton } from "../history/test/screenSteps";

async function openEditor(rowName: RegExp, settings: Partial<Settings> = {}): Promise<FakePhone> {
  const phone = await createSignedInPhone(settings);
  await renderApp(phone, "/settings");
  fireEvent.press(await screen.findByRole("button", { name: rowName }));
  return phone;
}

async function expectStoredSettings(phone: FakePhone, expected: Partial<Settings>): Promise<void> {
  const storage = createReaderStorage(phone.storage, TEST_ACCOUNT.uid, async () => undefined);
  await waitFor(async () =>
    expect(await storage.readValue({ key: "settings", schema: settingsSchema })).toMatchObject(
      expected,
    ),
  );
}

describe("Interests", () => {
  it("saves two consecutive taps", async () => {
    const phone = await openEditor(/^Interests/);

    fireEvent.press(screen.getByRole("checkbox", { name: "Science" }));
    fireEvent.press(screen.getByRole("checkbox", { name: "Food" }));

    await expectStoredSettings(phone, { interests: ["world", "science", "food"] });
  });

  it("refuses to remove the last interest", async () => {
    await openEditor(/^Interests/);

    fireEvent.press(screen.getByRole("checkbox", { name: "World" }));

    await screen.findByText(/needs one interest/);
    expect(screen.getByRole("checkbox", { name: "World" })).toBeChecked();
  });

  it("reverts the selection when the save fails", async () => {
    const phone = await openEditor(/^Interests/);
    phone.storage.isWriteFailing = () => true;

    fireEvent.press(screen.getByRole("checkbox", { name: "Science" }));

    expect(
      await screen.findByRole("checkbox", { name: "Science", checked: false }),
    ).toBeOnTheScreen();
  });
});

describe("Region", () => {
  it("returns to Settings with the chosen region", async () => {
    await openEditor(/^Region/);

    fireEvent.changeText(screen.getByLabelText("Search regions"), "leeds");
    fireEvent.press(screen.getByRole("radio", { name: /^Leeds/ }));

    expect(await screen.findByRole("button", { name: "Region, Leeds" })).toBeOnTheScreen();
  });

  it("removes the region", async () => {
    const phone = await openEditor(/^Region/, { regionCode: "GB-LDS" });

    await pressButton("Remove region");

    await expectStoredSettings(phone, { regionCode: null });
  });
});

describe("Muted words", () => {
  function typeWords(text: string): void {
    fireEvent.changeText(screen.getByLabelText("Word or phrase"), text);
  }

  it("adds each new word of a comma-separated list", async () => {
    const phone = await openEditor(/^Muted words/, { mutedWords: ["storm"] });

    typeWords(" Rail strike, STORM, war,");
    await pressButton("Mute");

    await expectStoredSettings(phone, { mutedWords: ["rail strike", "war", "storm"] });
  });

  it.each([
    [" , ", "Type a word or a phrase to mute."],
    ["Storm", "That’s already muted."],
  ])("explains why %j adds nothing", async (input, expectedMessage) => {
    await openEditor(/^Muted words/, { mutedWords: ["storm"] });

    typeWords(input);
    await pressButton("Mute");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("disables Mute once the typed word is saved", async () => {
    await openEditor(/^Muted words/);

    typeWords("war");
    await pressButton("Mute");

    expect(await screen.findByRole("button", { name: "Mute", disabled: true })).toBeOnTheScreen();
  });

  it("removes a word", async () => {
    const phone = await openEditor(/^Muted words/, { mutedWords: ["storm", "war"] });

    await pressButton("Unmute storm");

    await expectStoredSettings(phone, { mutedWords: ["war"] });
  });

  it("keeps the typed text when the save fails", async () => {
    const phone = await openEditor(/^Muted words/);
    phone.storage.isWriteFailing = () => true;

    typeWords("war");
    await pressButton("Mute");

    await screen.findByText(MESSAGES.saveFailed);
    expect(screen.getByDisplayValue("war")).toBeOnTheScreen();
  });

  it.each([
    ["Mute and go back", "Muted words, 1"],
    ["Discard", "Muted words, None"],
  ])("asks about typed text on Back and obeys %j", async (choice, expectedRowName) => {
    await openEditor(/^Muted words/);

    typeWords("war");
    await pressButton("Back");
    await pressButton(choice);

    expect(await screen.findByRole("button", { name: expectedRowName })).toBeOnTheScreen();
  });
});
