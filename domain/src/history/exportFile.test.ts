import { expect, it } from "vitest";
import { parseExportFile, serializeExportFile } from "./exportFile";
import type { MoodEntry } from "./records";
import { createCheckIn, createReadEvent, createReflection } from "./test/fixtures";

const history = {
  entries: [createReflection({ note: "Two lines\n“and” 🌿" }), createCheckIn()],
  reads: [createReadEvent()],
};
const text = serializeExportFile(history, new Date());

function parseEntries(...entries: MoodEntry[]) {
  return parseExportFile(serializeExportFile({ entries, reads: [] }, new Date()));
}

it.each([
  ["as exported", text],
  ["with a byte order mark", `\uFEFF${text}`],
  ["with CRLF line endings", text.replaceAll("\n", "\r\n")],
  ["with times that lack milliseconds", text.replaceAll(".000Z", "Z")],
  ["with times in another zone", text.replaceAll("08:00:00.000Z", "13:30:00+05:30")],
])("reads a file %s", (_description, content) => {
  expect(parseExportFile(content)).toEqual({ status: "valid", history });
});

it.each([
  ["an empty file", "", "notJson"],
  ["a truncated file", text.slice(0, -20), "notJson"],
  ["another app's JSON", '{"entries":[]}', "notAnExport"],
  ["a later version", text.replace('"version": 1', '"version": 2'), "newerVersion"],
])("rejects %s", (_description, content, status) => {
  expect(parseExportFile(content)).toEqual({ status });
});

it.each([
  ["intensity", createCheckIn({ intensity: 6 })],
  ["createdAt", createCheckIn({ createdAt: "2026-02-30T08:00:00.000Z" })],
  ["preset", createCheckIn({ preset: null })],
  ["customText", createCheckIn({ preset: null, customText: "x".repeat(121) })],
  ["note", createReflection({ note: "x".repeat(501) })],
])("names an invalid %s", (field, entry) => {
  expect(parseEntries(entry)).toEqual({ status: "invalidValue", path: `entries[0].${field}` });
});

it("counts an emoji in a note as one character", () => {
  expect(parseEntries(createReflection({ note: "👨‍👩‍👧".repeat(500) })).status).toBe("valid");
});

it("rejects a reflection that is dated before its check-in", () => {
  const reflection = createReflection({ createdAt: "2026-06-09T08:00:00.000Z" });

  expect(parseEntries(createCheckIn(), reflection)).toEqual({
    status: "invalidValue",
    path: "entries[1].createdAt",
  });
});
