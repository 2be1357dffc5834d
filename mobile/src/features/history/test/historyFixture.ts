import { createTimestamp, type MoodEntry } from "@softspoken/domain";
import { subMinutes } from "date-fns";
import { createSignedInPhone, TEST_ACCOUNT, type FakePhone } from "../../../../test/fakePhone";
import { createReaderStorage } from "../../../storage/readerStorage";
import { createHistoryStore, type HistoryStore } from "../historyStore";

export {
  createCheckIn,
  createReadEvent,
  createReflection,
} from "../../../../../domain/src/history/test/fixtures";

/** Returns the time fields of a record made `hours` ago. */
export function createPastTimestamp(hours: number) {
  return createTimestamp(subMinutes(new Date(), hours * 60));
}

/** Opens the history as a launch does. */
export function openHistory(phone: FakePhone): Promise<HistoryStore> {
  const storage = createReaderStorage(phone.storage, TEST_ACCOUNT.uid, async () => undefined);
  return createHistoryStore({ storage, services: phone.services });
}

export async function readStoredEntries(phone: FakePhone): Promise<MoodEntry[]> {
  return (await (await openHistory(phone)).getState().exportHistory()).entries;
}

export async function createPhoneWithEntries(entries: MoodEntry[]): Promise<FakePhone> {
  const phone = await createSignedInPhone();
  await (await openHistory(phone)).getState().importHistory({ entries, reads: [] });
  return phone;
}
