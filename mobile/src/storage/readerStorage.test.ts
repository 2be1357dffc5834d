import { describe, expect, it, vi } from "vitest";
import { z } from "zod";
import { createMemoryStorage } from "../../test/memoryStorage";
import { createReaderStorage, eraseReaderStorage } from "./readerStorage";

const NOTES = { key: "notes", schema: z.array(z.string()) };
const CACHED_NOTES = { ...NOTES, key: "cache/notes" };

function createFixture() {
  const device = createMemoryStorage();
  const evictFiles = vi.fn(async () => undefined);
  return { device, evictFiles, storage: createReaderStorage(device, "ana", evictFiles) };
}

const appendNote = (note: string) => (notes: string[] | null) => [...(notes ?? []), note];

it("stores a value under the uid with a schema version", async () => {
  const { device, storage } = createFixture();
  await storage.updateValue(NOTES, appendNote("first"));
  expect([...device.items]).toEqual([["reader/ana/notes", '{"version":1,"data":["first"]}']]);
});

it("shows another reader none of the values", async () => {
  const { device, storage, evictFiles } = createFixture();
  await storage.updateValue(NOTES, appendNote("private"));
  expect(await createReaderStorage(device, "an", evictFiles).listKeys("")).toEqual([]);
});

it("applies concurrent updates in order without losing one", async () => {
  const { storage } = createFixture();
  await Promise.all(["a", "b", "c"].map((note) => storage.updateValue(NOTES, appendNote(note))));
  expect(await storage.readValue(NOTES)).toEqual(["a", "b", "c"]);
});

it("refuses to write a value that it could not read back", async () => {
  const { storage } = createFixture();
  await expect(storage.updateValue({ key: "count", schema: z.int() }, () => 1.5)).rejects.toThrow(
    "expected int",
  );
});

it("rejects a write after it is closed", async () => {
  const { storage } = createFixture();
  await storage.close();
  await expect(storage.updateValue(NOTES, appendNote("late"))).rejects.toThrow("closed");
});

it("erases one reader and leaves the others", async () => {
  const { device, storage, evictFiles } = createFixture();
  await storage.updateValue(NOTES, appendNote("a"));
  await createReaderStorage(device, "anand", evictFiles).updateValue(NOTES, appendNote("b"));
  await eraseReaderStorage(device, "ana");
  expect([...device.items.keys()]).toEqual(["reader/anand/notes"]);
});

describe("a failed write", () => {
  it("rejects and keeps the previous value", async () => {
    const { device, storage } = createFixture();
    await storage.updateValue(NOTES, appendNote("kept"));
    device.isWriteFailing = () => true;
    await expect(storage.updateValue(NOTES, appendNote("refused"))).rejects.toThrow("full");
    expect(await storage.readValue(NOTES)).toEqual(["kept"]);
  });

  it("succeeds once the cached values are evicted", async () => {
    const { device, storage } = createFixture();
    await storage.updateValue(CACHED_NOTES, appendNote("large"));
    device.isWriteFailing = () => device.items.has("reader/ana/cache/notes");
    expect(await storage.updateValue(NOTES, appendNote("history"))).toEqual(["history"]);
  });

  it("evicts the audio files before it gives up", async () => {
    const { device, storage, evictFiles } = createFixture();
    device.isWriteFailing = () => evictFiles.mock.calls.length === 0;
    expect(await storage.updateValue(NOTES, appendNote("history"))).toEqual(["history"]);
  });

  it("evicts nothing for the sake of a cached value", async () => {
    const { device, storage, evictFiles } = createFixture();
    device.isWriteFailing = () => true;
    await expect(storage.updateValue(CACHED_NOTES, appendNote("large"))).rejects.toThrow("full");
    expect(evictFiles).not.toHaveBeenCalled();
  });
});

describe.each([
  ["truncated JSON", '{"version":1,"data":["fir'],
  ["a value of another shape", '{"version":1,"data":[7]}'],
  ["a later schema version", '{"version":2,"data":["first"]}'],
])("%s", (_name, text) => {
  it("is reported", async () => {
    const { device, storage } = createFixture();
    device.items.set("reader/ana/notes", text);
    expect(await storage.readValue(NOTES)).toBeNull();
    expect(await storage.countUnreadableValues()).toBe(1);
  });

  it("survives a write to its key", async () => {
    const { device, storage } = createFixture();
    device.items.set("reader/ana/notes", text);
    await storage.updateValue(NOTES, appendNote("new"));
    expect([...device.items.values()]).toEqual(['{"version":1,"data":["new"]}', text]);
  });
});

it("does not overwrite a value after a transient read error", async () => {
  const { device, storage } = createFixture();
  await storage.updateValue(NOTES, appendNote("kept"));
  vi.spyOn(device, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  await expect(storage.updateValue(NOTES, appendNote("new"))).rejects.toThrow("not overwritten");
  expect(await storage.readValue(NOTES)).toEqual(["kept"]);
});

it("does not report an unreadable cached value", async () => {
  const { device, storage } = createFixture();
  device.items.set("reader/ana/cache/notes", "{");
  await storage.readValue(CACHED_NOTES);
  expect(await storage.countUnreadableValues()).toBe(0);
});
