import { DURATION_HEADER, type NarrateRequest, type NarratorId } from "@softspoken/domain";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import { getErrorCode, type ApiErrorCode } from "../../services/ApiError";
import type { ReaderContext } from "../../session/readerContext";
import { CACHE_PREFIX } from "../../storage/readerStorage";
import type { EntitlementStore } from "../paywall/entitlementStore";
import {
  findRecord,
  getFileName,
  insertRecord,
  listStoredNarratorIds,
  narrationRecordSchema,
  recoverRecords,
  type NarrationRecord,
} from "./narrationRecords";
import { getSpokenText, type NarrationSource } from "./narrationSource";

const RECORDS_SLOT = { key: `${CACHE_PREFIX}narrations`, schema: z.array(narrationRecordSchema) };
const durationSchema = z.coerce.number().positive();

export type NarrationFailure = ApiErrorCode | "storage_full" | "unplayable";

export interface NarrationAudio {
  fileName: string;
  uri: string;
  durationSec: number;
}

type NarrationResult = { audio: NarrationAudio } | { failure: NarrationFailure };

interface LibraryState {
  /** Most recently used first. */
  records: NarrationRecord[];
  /** Resolves to the stored narration, generating it first if necessary. Never rejects. */
  loadNarration: (source: NarrationSource, narratorId: NarratorId) => Promise<NarrationResult>;
  findStoredNarratorIds: (source: NarrationSource) => Promise<NarratorId[]>;
  discardNarration: (fileName: string) => Promise<void>;
}

export type NarrationLibrary = StoreApi<LibraryState>;

/** The narrations on this phone: their records, their files, and the requests that make them. */
export async function createNarrationLibrary(
  { uid, storage, services, callAsReader, signal }: ReaderContext,
  entitlement: EntitlementStore,
): Promise<NarrationLibrary> {
  const { audioFiles, device } = services;
  const pendingLoads = new Map<string, Promise<NarrationResult>>();

  const listFileNames = (): Promise<string[]> => audioFiles.listFileNames(uid).catch(() => []);
  const getRecords = (): NarrationRecord[] => library.getState().records;

  /** The records are a cache, so a narration still plays when they cannot be persisted. */
  async function saveRecords(records: NarrationRecord[]): Promise<void> {
    library.setState({ records });
    await storage.updateValue(RECORDS_SLOT, () => records).catch(() => undefined);
  }

  function saveRecord(record: NarrationRecord): Promise<void> {
    return saveRecords(insertRecord(getRecords(), record));
  }

  async function deleteUnrecordedFiles(): Promise<void> {
    for (const fileName of await listFileNames()) {
      const record = getRecords().find((candidate) => candidate.fileName === fileName);
      if (record && record.status !== "failed") continue;
      // A file that cannot be deleted now is found again at the next launch.
      await audioFiles.deleteFile(uid, fileName).catch(() => undefined);
    }
  }

  /** When the disk is full, the other narrations make room. Resolves to whether it was written. */
  async function writeAudio(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<boolean> {
    const tryWrite = (): Promise<boolean> =>
      audioFiles.writeFile(uid, fileName, bytes).then(
        () => true,
        () => false,
      );
    if (await tryWrite()) return true;
    await saveRecords(getRecords().filter(({ status }) => status !== "ready"));
    await deleteUnrecordedFiles();
    return tryWrite();
  }

  async function generateNarration(
    request: NarrateRequest,
    record: NarrationRecord,
  ): Promise<NarrationResult> {
    const { fileName } = record;
    const { data, headers } = await callAsReader({
      name: "narrate",
      body: request,
      responseType: "arraybuffer",
    });
    // A file written after the sign-out would outlive the deletion of the account.
    if (signal.aborted) return { failure: "unauthenticated" };
    void entitlement.getState().refreshEntitlement();
    const durationSec = durationSchema.parse(headers[DURATION_HEADER.toLowerCase()]);
    const bytes = new Uint8Array(data as ArrayBuffer);

    const uri = (await writeAudio(fileName, bytes)) && (await audioFiles.getFileUri(uid, fileName));
    if (!uri) return { failure: "storage_full" };
    await saveRecord({ ...record, status: "ready", durationSec, sizeBytes: bytes.length });
    await deleteUnrecordedFiles();
    return { audio: { fileName, uri, durationSec } };
  }

  async function readOrGenerate(request: NarrateRequest): Promise<NarrationResult> {
    const { narratorId, text } = request;
    const textHash = await device.hashText(text);
    const fileName = getFileName(textHash, narratorId);
    const stored = findRecord(getRecords(), textHash, narratorId);
    const uri = stored?.status === "ready" ? await audioFiles.getFileUri(uid, fileName) : null;
    if (stored && uri) {
      await saveRecord(stored);
      return { audio: { fileName, uri, durationSec: stored.durationSec } };
    }

    const record = {
      fileName,
      narratorId,
      status: "pending",
      durationSec: 0,
      sizeBytes: 0,
    } as const;
    await saveRecord(record);
    const result = await generateNarration(request, record).catch(toFailure);
    if ("audio" in result) return result;
    if (result.failure === "quota_exceeded" || result.failure === "premium_required") {
      // A refusal shows that the stored entitlement is out of date, and is no reason to "Try again".
      await entitlement.getState().refreshEntitlement();
      await library.getState().discardNarration(fileName);
    } else {
      await saveRecord({ ...record, status: "failed" });
    }
    return result;
  }

  const storedRecords = (await storage.readValue(RECORDS_SLOT)) ?? [];
  const records = recoverRecords(storedRecords, await listFileNames());

  const library: NarrationLibrary = createStore<LibraryState>(() => ({
    records,

    loadNarration(source, narratorId) {
      const text = getSpokenText(source);
      const loadKey = `${narratorId}:${text}`;
      const load =
        pendingLoads.get(loadKey) ??
        readOrGenerate({ sourceId: source.article.id, narratorId, text })
          .catch(toFailure)
          .finally(() => pendingLoads.delete(loadKey));
      pendingLoads.set(loadKey, load);
      return load;
    },

    async findStoredNarratorIds(source) {
      const textHash = await device.hashText(getSpokenText(source));
      return listStoredNarratorIds(getRecords(), textHash);
    },

    async discardNarration(fileName) {
      await saveRecords(getRecords().filter((record) => record.fileName !== fileName));
      await deleteUnrecordedFiles();
    },
  }));

  await deleteUnrecordedFiles();
  return library;
}

function toFailure(error: unknown): NarrationResult {
  return { failure: getErrorCode(error) };
}
