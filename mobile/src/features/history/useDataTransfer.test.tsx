import { parseExportFile, serializeExportFile, type MoodEntry } from "@softspoken/domain";
import { screen, waitFor } from "@testing-library/react-native";
import type { FakePhone } from "../../../test/fakePhone";
import { createDeferred } from "../../../test/fixtures";
import { renderApp } from "../../../test/renderApp";
import {
  createCheckIn,
  createPastTimestamp,
  createPhoneWithEntries,
  createReflection,
  readStoredEntries,
} from "./test/historyFixture";
import { pressButton } from "./test/screenSteps";

const checkIn = createCheckIn(createPastTimestamp(2));
const reflection = createReflection({ note: "מעודד 🌿", ...createPastTimestamp(1) });

async function openSettings(...entries: MoodEntry[]): Promise<FakePhone> {
  const phone = await createPhoneWithEntries(entries);
  await renderApp(phone, "/settings");
  return phone;
}

async function importEntries(phone: FakePhone, ...entries: MoodEntry[]): Promise<void> {
  phone.files.toPick = serializeExportFile({ entries, reads: [] }, new Date());
  await pressButton("Import");
}

describe("Export my data", () => {
  it("shares a file with every entry", async () => {
    const phone = await openSettings(reflection, checkIn);

    await pressButton("Export my data");

    await waitFor(() => expect(phone.files.shared).not.toBeNull());
    expect(parseExportFile(phone.files.shared ?? "")).toEqual({
      status: "valid",
      history: { entries: [reflection, checkIn], reads: [] },
    });
  });

  it("opens one share sheet after a double tap", async () => {
    const phone = await openSettings(checkIn);
    const shareJsonFile = jest.fn(() => createDeferred<void>().promise);
    phone.services.documents.shareJsonFile = shareJsonFile;

    await pressButton("Export my data");
    await pressButton("Export my data");

    expect(shareJsonFile).toHaveBeenCalledTimes(1);
  });

  it("reports a failure", async () => {
    const phone = await openSettings(checkIn);
    phone.services.documents.shareJsonFile = () => Promise.reject(new Error("disk is full"));

    await pressButton("Export my data");

    expect(await screen.findByText(/couldn’t export your data/)).toBeOnTheScreen();
  });
});

describe("Import", () => {
  it("counts only the entries that are new", async () => {
    await importEntries(await openSettings(checkIn), reflection, checkIn);

    expect(await screen.findByText("Imported 1 entry.")).toBeOnTheScreen();
  });

  it("names the fault in a damaged file and adds none of it", async () => {
    const phone = await openSettings();

    await importEntries(phone, reflection, { ...checkIn, intensity: 9 });

    expect(await screen.findByText(/damaged at entries\[1\]\.intensity/)).toBeOnTheScreen();
    expect(await readStoredEntries(phone)).toEqual([]);
  });

  it("reports a full store", async () => {
    const phone = await openSettings();
    phone.storage.isWriteFailing = () => true;

    await importEntries(phone, checkIn);

    expect(await screen.findByText(/The import didn’t finish/)).toBeOnTheScreen();
  });

  it("offers support for a recent entry about self-harm", async () => {
    await importEntries(await openSettings(), { ...checkIn, preset: null, customText: "suicidal" });

    expect(await screen.findByRole("button", { name: "Call 116 123" })).toBeOnTheScreen();
  });
});
