import type { MoodEntry } from "@softspoken/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../test/renderApp";
import {
  createCheckIn,
  createPastTimestamp,
  createPhoneWithEntries,
  createReflection,
  readStoredEntries,
} from "../history/test/historyFixture";
import { pressButton, selectMood } from "../history/test/screenSteps";

const EMPTY_MESSAGE = "Check in a few times to see patterns.";
const checkIn = createCheckIn({ preset: "tired", ...createPastTimestamp(2) });
const reflection = createReflection({ note: "That helped.", ...createPastTimestamp(1) });

async function openScreen(url: string, ...entries: MoodEntry[]) {
  const phone = await createPhoneWithEntries(entries);
  await renderApp(phone, url);
  return phone;
}

describe("Patterns", () => {
  it("shows a finding with its count", async () => {
    const reflections = ["a", "b", "c", "d", "e"].map((id) => ({ ...reflection, id }));

    await openScreen("/patterns", checkIn, ...reflections);

    expect(
      await screen.findByText("You felt better after 5 of 5 World stories."),
    ).toBeOnTheScreen();
  });

  it("includes older entries in the 30-day chart", async () => {
    await openScreen("/patterns", createCheckIn(createPastTimestamp(24 * 20)));

    fireEvent.press(await screen.findByRole("tab", { name: "30 days" }));

    expect(screen.getByLabelText("Your mood over 30 days: Neutral 1 time.")).toBeOnTheScreen();
  });

  it("names the entry in its menu", async () => {
    await openScreen("/patterns", { ...checkIn, intensity: 4 });

    await pressButton(/^Tired/);

    expect(screen.getByRole("heading", { name: "Tired · 4" })).toBeOnTheScreen();
  });

  it("does not echo a custom mood about self-harm in the list or the menu", async () => {
    await openScreen("/patterns", { ...checkIn, preset: null, customText: "suicidal" });

    await pressButton(/^Your own words/);

    expect(screen.queryByText(/suicidal/, { includeHiddenElements: true })).toBeNull();
  });

  it("warns before deleting a check-in's reflection", async () => {
    await openScreen("/patterns", checkIn, reflection);

    await pressButton(/^Tired/);
    await pressButton("Delete");

    expect(
      screen.getByText("The reflection you made after it will be deleted too."),
    ).toBeOnTheScreen();
  });

  it("restores a deleted entry on Undo", async () => {
    await openScreen("/patterns", checkIn);
    await pressButton(/^Tired/);
    await pressButton("Delete");
    await screen.findByText(EMPTY_MESSAGE);

    await pressButton("Undo");

    expect(await screen.findByRole("button", { name: /^Tired/ })).toBeOnTheScreen();
  });

  it("does not echo a note about self-harm", async () => {
    await openScreen("/patterns", { ...reflection, note: "I want to die" });

    expect(await screen.findByText("Saved, and kept out of view")).toBeOnTheScreen();
    expect(screen.queryByText(/want to die/)).toBeNull();
  });
});

describe("editing a reflection", () => {
  async function typeNote(note: string) {
    const phone = await openScreen("/patterns", reflection);
    await pressButton(/That helped/);
    await pressButton("Edit");
    fireEvent.changeText(await screen.findByLabelText("Note"), note);
    return phone;
  }

  it("saves the new mood and note", async () => {
    const phone = await typeNote("Better now.");

    await selectMood("Upbeat");
    await pressButton("Save");

    await waitFor(() => expect(screen.queryByText("Edit reflection")).toBeNull());
    expect(await readStoredEntries(phone)).toEqual([
      { ...reflection, preset: "upbeat", note: "Better now." },
    ]);
  });

  it("limits the note as it is typed", async () => {
    await typeNote("🌿".repeat(501));

    expect(screen.getByDisplayValue("🌿".repeat(500))).toBeOnTheScreen();
  });

  it("keeps the note after an accidental dismissal", async () => {
    await typeNote("Half a thought");

    await pressButton("Close");
    await pressButton("Keep writing");

    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  it("closes once the reader agrees to discard the note", async () => {
    await typeNote("Half a thought");

    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.queryByText("Edit reflection")).toBeNull();
  });

  it("offers support when the new note speaks of self-harm", async () => {
    await typeNote("kms");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Call 116 123" })).toBeOnTheScreen();
  });
});
