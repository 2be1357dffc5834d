import type { MoodEntry } from "@softspoken/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns";
import type { FakePhone } from "../../../test/fakePhone";
import { renderApp } from "../../../test/renderApp";
import { MESSAGES } from "../../messages";
import {
  createCheckIn,
  createPastTimestamp,
  createPhoneWithEntries,
  readStoredEntries,
} from "../history/test/historyFixture";
import { pressButton, selectMood } from "../history/test/screenSteps";

const QUESTION = "How are you feeling right now?";

async function launchWith(entries: MoodEntry[], url = "/") {
  const phone = await createPhoneWithEntries(entries);
  return { phone, app: await renderApp(phone, url) };
}

async function openCheckIn() {
  const result = await launchWith([]);
  await screen.findByText(QUESTION);
  return result;
}

function typeMood(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Or use your own words"), text);
}

function setIntensity(intensity: number): void {
  fireEvent(screen.getByLabelText("How strongly?"), "valueChange", intensity);
}

async function saveAndClose(): Promise<void> {
  await pressButton("Save and read");
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
}

describe("at launch", () => {
  it.each([
    [7, "/check-in"],
    [5, "/"],
  ])("with a check-in %i hours old, shows %s", async (hours, pathname) => {
    const { app } = await launchWith([createCheckIn(createPastTimestamp(hours))]);

    expect(app.getPathname()).toBe(pathname);
  });

  it("leaves a deep link uncovered", async () => {
    const { app } = await launchWith([], "/settings");

    expect(app.getPathname()).toBe("/settings");
  });

  it("stays dismissed", async () => {
    const { app } = await openCheckIn();

    await pressButton("Not now");

    expect(app.getPathname()).toBe("/");
  });
});

describe("on returning to the foreground", () => {
  async function resumeAfter(phone: FakePhone, hours: number): Promise<void> {
    await act(async () => phone.setForeground(false));
    jest.setSystemTime(addHours(new Date(), hours));
    await act(async () => phone.setForeground(true));
  }

  afterEach(() => jest.setSystemTime(jest.getRealSystemTime()));

  it.each([
    [7, "/check-in"],
    [5, "/"],
  ])("%i hours after a check-in, shows %s", async (hours, pathname) => {
    const { phone, app } = await launchWith([createCheckIn(createPastTimestamp(0.1))]);

    await resumeAfter(phone, hours);

    expect(app.getPathname()).toBe(pathname);
  });

  it.each([
    [7, "/check-in"],
    [5, "/"],
  ])("%i hours after a dismissal, shows %s", async (hours, pathname) => {
    const { phone, app } = await openCheckIn();
    await pressButton("Not now");

    await resumeAfter(phone, hours);

    expect(app.getPathname()).toBe(pathname);
  });

  it("leaves a screen other than the feed uncovered", async () => {
    const { phone, app } = await launchWith([], "/settings");

    await resumeAfter(phone, 7);

    expect(app.getPathname()).toBe("/settings");
  });
});

describe("the form", () => {
  it("cannot save blank text", async () => {
    await openCheckIn();

    typeMood("   ");

    expect(screen.getByRole("button", { name: "Save and read" })).toBeDisabled();
  });

  it("saves no intensity while the slider is untouched", async () => {
    const { phone } = await openCheckIn();

    await selectMood("Tired");
    await saveAndClose();

    expect(await readStoredEntries(phone)).toMatchObject([{ preset: "tired", intensity: null }]);
  });

  it("saves once after a double tap", async () => {
    const { phone } = await openCheckIn();
    await selectMood("Tired");
    const saveButton = screen.getByRole("button", { name: "Save and read" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readStoredEntries(phone)).toHaveLength(1);
  });

  it.each([
    [4, "We’ll use calm, steady wording and move the heaviest stories to the end."],
    [3, "We’ll use calm, steady wording."],
  ])("explains the effect of Anxious at %i", async (intensity, message) => {
    await openCheckIn();

    await selectMood("Anxious");
    setIntensity(intensity);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("says that custom text is sent", async () => {
    await openCheckIn();

    typeMood("scattered");

    expect(screen.getByText(/sent with a story/)).toBeOnTheScreen();
  });

  it("keeps the text and says so when the save fails", async () => {
    const { phone } = await openCheckIn();
    phone.storage.isWriteFailing = () => true;
    typeMood("scattered");

    await pressButton("Save and read");

    expect(await screen.findByText(MESSAGES.saveFailed)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("scattered")).toBeOnTheScreen();
  });
});

describe("support", () => {
  it("follows a mood about self-harm, with the country's helpline", async () => {
    const { phone } = await openCheckIn();
    phone.locale.country = "AU";
    typeMood("I don’t want to be here anymore");

    await pressButton("Save and read");
    await pressButton("Call 13 11 14");

    expect(phone.openedUrls).toEqual(["tel:131114"]);
  });

  it("offers the directory in a country without a listed helpline", async () => {
    const phone = await createPhoneWithEntries([]);
    phone.locale.country = "FR";
    await renderApp(phone, "/support");

    await pressButton("Open findahelpline.com");

    expect(phone.openedUrls).toEqual(["https://findahelpline.com"]);
  });
});
