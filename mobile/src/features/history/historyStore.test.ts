import type { MoodEntry } from "@softspoken/domain";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createArticle } from "../../../test/fixtures";
import {
  createCheckIn,
  createPastTimestamp,
  createPhoneWithEntries,
  createReadEvent,
  createReflection,
  openHistory,
  readStoredEntries,
} from "./test/historyFixture";

const TIRED = { preset: "tired", customText: null, intensity: 2 } as const;

beforeEach(() => void vi.setSystemTime("2026-06-10T12:00:00.000Z"));
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

async function launchWith(...entries: MoodEntry[]) {
  const phone = await createPhoneWithEntries(entries);
  const history = await openHistory(phone);
  return { phone, getState: history.getState };
}

describe("check-ins", () => {
  it("keeps the active check-in across a restart", async () => {
    const { phone, getState } = await launchWith();

    await getState().saveCheckIn(TIRED);

    expect((await openHistory(phone)).getState().activeCheckIn).toMatchObject(TIRED);
  });

  it("activates the last of two simultaneous saves", async () => {
    const { getState } = await launchWith();

    await Promise.all([
      getState().saveCheckIn(TIRED),
      getState().saveCheckIn({ ...TIRED, preset: "low" }),
    ]);

    expect(getState().entries.map(({ preset }) => preset)).toEqual(["low", "tired"]);
  });

  it("changes nothing when storage is full", async () => {
    const { phone, getState } = await launchWith();
    phone.storage.isWriteFailing = () => true;

    await expect(getState().saveCheckIn(TIRED)).rejects.toThrow("full");

    expect(getState().activeCheckIn).toBeNull();
  });

  it.each([
    [5.9, false],
    [6.1, true],
  ])(
    "after a check-in %d hours ago, sets isCheckInPromptPending to %s",
    async (hours, expected) => {
      const { getState } = await launchWith(createCheckIn(createPastTimestamp(hours)));

      expect(getState().isCheckInPromptPending).toBe(expected);
    },
  );

  it("replaces an edited entry", async () => {
    const { phone, getState } = await launchWith(createCheckIn());

    await getState().updateEntry(createCheckIn(TIRED));

    expect(await readStoredEntries(phone)).toEqual([createCheckIn(TIRED)]);
  });
});

describe("reflections", () => {
  it("copies the story and links the active check-in", async () => {
    const { getState } = await launchWith(createCheckIn());

    const reflection = await getState().saveReflection(createArticle({ title: "Gale" }), {
      preset: "low",
      note: null,
    });

    expect(reflection).toMatchObject({
      headline: "Gale",
      section: "world",
      storyIntensity: 5,
      checkInId: "check-in",
    });
  });

  it("leaves the active mood unchanged", async () => {
    const { getState } = await launchWith(createCheckIn());

    await getState().saveReflection(createArticle(), { preset: "low", note: null });

    expect(getState().activeCheckIn).toEqual(createCheckIn());
  });
});

describe("reads", () => {
  async function countReadsAt(...times: string[]): Promise<number> {
    vi.stubEnv("TZ", "America/New_York");
    const { phone } = await launchWith();
    for (const time of times) {
      vi.setSystemTime(time);
      await (await openHistory(phone)).getState().recordRead(createArticle());
    }
    return (await openHistory(phone)).getState().reads.length;
  }

  it("counts a story once in a local day that spans two partitions", async () => {
    expect(await countReadsAt("2026-06-10T19:00:00-04:00", "2026-06-10T23:00:00-04:00")).toBe(1);
  });

  it("counts a story again after local midnight", async () => {
    expect(await countReadsAt("2026-06-10T23:59:00-04:00", "2026-06-11T00:01:00-04:00")).toBe(2);
  });

  it("does not reject when storage is full", async () => {
    const { phone, getState } = await launchWith();
    phone.storage.isWriteFailing = () => true;

    await expect(getState().recordRead(createArticle())).resolves.toBeUndefined();
  });
});

describe("import", () => {
  it("restores an export on another phone", async () => {
    const oldCheckIn = createCheckIn({ id: "old", ...createPastTimestamp(24 * 400) });
    const history = {
      entries: [createReflection(), createCheckIn(), oldCheckIn],
      reads: [createReadEvent()],
    };
    const { getState } = await launchWith();

    await getState().importHistory(history);

    expect(await getState().exportHistory()).toEqual(history);
  });

  it("keeps the phone's version of an entry that it already has", async () => {
    const { phone, getState } = await launchWith(createCheckIn(TIRED));

    await getState().importHistory({ entries: [createCheckIn()], reads: [] });

    expect(await readStoredEntries(phone)).toEqual([createCheckIn(TIRED)]);
  });

  it("refuses to grow a day beyond the row size that Android can read", async () => {
    const { phone, getState } = await launchWith(createCheckIn());
    const entries = [createReflection({ headline: "x".repeat(600_000) })];

    await expect(getState().importHistory({ entries, reads: [] })).rejects.toThrow("exceed");

    expect(await readStoredEntries(phone)).toEqual([createCheckIn()]);
  });

  it("keeps an undone reflection linked to a check-in that an import brought back", async () => {
    const { getState } = await launchWith(createReflection(), createCheckIn());
    await getState().importHistory({
      entries: await getState().deleteEntry(createCheckIn()),
      reads: [],
    });

    await getState().restoreEntries(await getState().deleteEntry(createReflection()));

    expect(getState().entries).toContainEqual(createReflection());
  });

  it("adds an id once when the file repeats it", async () => {
    const { getState } = await launchWith(createCheckIn(), createCheckIn(createPastTimestamp(48)));

    expect(getState().entries).toHaveLength(1);
  });
});
