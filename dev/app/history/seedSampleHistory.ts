import { createHistoryStore } from "../../../mobile/src/features/history/historyStore";
import type { KeyValueStorage } from "../../../mobile/src/services/types";
import { createReaderStorage } from "../../../mobile/src/storage/readerStorage";
import { createSampleHistory } from "./sampleHistory";

/** Gives `uid` a month of history, unless that reader already has some. */
export async function seedSampleHistory(storage: KeyValueStorage, uid: string): Promise<void> {
  const readerStorage = createReaderStorage(storage, uid, () => Promise.resolve());
  if ((await readerStorage.listKeys("history/")).length > 0) return;
  const history = await createHistoryStore({
    storage: readerStorage,
    // An import keeps the ids of its records.
    services: { device: { createId: () => "unused" } },
  });
  await history.getState().importHistory(createSampleHistory(new Date()));
}
