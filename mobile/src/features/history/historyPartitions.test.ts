import { describe, expect, it, vi } from "vitest";
import type { FakePhone } from "../../../test/fakePhone";
import {
  createCheckIn,
  createPastTimestamp,
  createPhoneWithEntries,
  createReflection,
  openHistory,
  readStoredEntries,
} from "./test/historyFixture";

const LOW = { preset: "low", customText: null, intensity: null } as const;

function createDailyCheckIns(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    createCheckIn({ id: `day-${index}`, ...createPastTimestamp(index * 24) }),
  );
}

describe("a long history", () => {
  async function countLaunchReads(dayCount: number): Promise<number> {
    const phone = await createPhoneWithEntries(createDailyCheckIns(dayCount));
    const getItem = vi.spyOn(phone.storage, "getItem");
    await openHistory(phone);
    return getItem.mock.calls.length;
  }

  it("reads no more rows at launch than a short one", async () => {
    expect(await countLaunchReads(1000)).toBe(await countLaunchReads(40));
  });

  it("writes one row for a save", async () => {
    const phone = await createPhoneWithEntries(createDailyCheckIns(100));
    const history = await openHistory(phone);
    const setItem = vi.spyOn(phone.storage, "setItem");

    await history.getState().saveCheckIn(LOW);

    expect(setItem).toHaveBeenCalledOnce();
  });

  it("reaches every entry by paging", async () => {
    const entries = createDailyCheckIns(200);
    const { getState } = await openHistory(await createPhoneWithEntries(entries));

    while (getState().hasOlderEntries) await getState().loadOlderEntries();

    expect(getState().entries).toEqual(entries);
  });
});

describe("deleting a check-in with reflections on later days", () => {
  const previousCheckIn = createCheckIn({ id: "previous", ...createPastTimestamp(24 * 90) });
  const checkIn = createCheckIn(createPastTimestamp(49));
  const reflection = createReflection({ id: "latest", ...createPastTimestamp(1) });
  const entries = [reflection, createReflection(createPastTimestamp(25)), checkIn, previousCheckIn];

  async function launch() {
    const phone = await createPhoneWithEntries(entries);
    return { phone, getState: (await openHistory(phone)).getState };
  }

  function crashAfterWrites(phone: FakePhone, writeCount: number): void {
    let remainingCount = writeCount;
    phone.storage.isWriteFailing = () => remainingCount-- <= 0;
  }

  it("deletes them all", async () => {
    const { phone, getState } = await launch();

    await getState().deleteEntry(checkIn);

    expect(await readStoredEntries(phone)).toEqual([previousCheckIn]);
  });

  it("activates the previous check-in, however old", async () => {
    const { getState } = await launch();

    await getState().deleteEntry(checkIn);

    expect(getState().activeCheckIn).toEqual(previousCheckIn);
  });

  it("can be undone", async () => {
    const { phone, getState } = await launch();

    await getState().restoreEntries(await getState().deleteEntry(checkIn));

    expect(await readStoredEntries(phone)).toEqual(entries);
  });

  it.each([0, 1, 2])("leaves no orphan after a crash at write %i", async (writeCount) => {
    const { phone, getState } = await launch();
    crashAfterWrites(phone, writeCount);

    await expect(getState().deleteEntry(checkIn)).rejects.toThrow();

    expect(await readStoredEntries(phone)).toEqual(entries.slice(writeCount));
  });

  it.each([1, 2])("leaves no orphan after a crash at write %i of the undo", async (writeCount) => {
    const { phone, getState } = await launch();
    const deletedEntries = await getState().deleteEntry(checkIn);
    crashAfterWrites(phone, writeCount);

    await expect(getState().restoreEntries(deletedEntries)).rejects.toThrow();

    expect(await readStoredEntries(phone)).toContainEqual(checkIn);
  });

  it("detaches a reflection whose own deletion is undone afterwards", async () => {
    const { getState } = await launch();
    const deletedEntries = await getState().deleteEntry(reflection);
    await getState().deleteEntry(checkIn);

    await getState().restoreEntries(deletedEntries);

    expect(getState().entries[0]).toEqual({ ...reflection, checkInId: null });
  });
});

describe("an unreadable partition", () => {
  async function launchWithDamagedNewestDay() {
    const phone = await createPhoneWithEntries(createDailyCheckIns(2));
    const keys = [...phone.storage.items.keys()].filter((key) => key.includes("history/"));
    phone.storage.items.set(keys.at(-1) ?? "", "{damaged");
    return { phone, getState: (await openHistory(phone)).getState };
  }

  it("hides no other day", async () => {
    const { getState } = await launchWithDamagedNewestDay();

    expect(getState().entries.map(({ id }) => id)).toEqual(["day-1"]);
  });

  it("survives a save on the same day", async () => {
    const { phone, getState } = await launchWithDamagedNewestDay();

    await getState().saveCheckIn(LOW);

    expect([...phone.storage.items.values()]).toContain("{damaged");
  });
});
