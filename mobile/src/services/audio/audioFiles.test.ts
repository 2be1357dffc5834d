import { beforeEach, expect, it, vi } from "vitest";
import { audioFiles } from "./audioFiles";

const disk = vi.hoisted(() => ({
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  isFull: false,
}));

/** As in expo-file-system, a write is not atomic, and a missing or occupied path throws. */
vi.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    get name() {
      return this.uri.split("/").at(-1);
    }
    get exists() {
      return disk.files.has(this.uri) || disk.directories.has(this.uri);
    }
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new Entry(uri));
    }
    create() {
      disk.directories.add(this.uri);
    }
    write(bytes: Uint8Array) {
      disk.files.set(this.uri, disk.isFull ? bytes.slice(0, 1) : bytes);
      if (disk.isFull) throw new Error("No space left on device");
    }
    move(destination: Entry) {
      if (destination.exists) throw new Error(`${destination.uri} already exists`);
      disk.files.set(destination.uri, disk.files.get(this.uri)!);
      disk.files.delete(this.uri);
    }
    delete() {
      for (const { uri } of [...this.list(), this]) disk.files.delete(uri);
      disk.directories.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: "file:///documents" } };
});

const URI = "file:///documents/audio/sam/gale.mp3";

beforeEach(async () => {
  Object.assign(disk, { files: new Map(), directories: new Set(), isFull: false });
  await audioFiles.writeFile("sam", "gale.mp3", Uint8Array.of(1, 2, 3));
});

it("resolves a file's name to its URI", async () => {
  expect(await audioFiles.getFileUri("sam", "gale.mp3")).toBe(URI);
});

it("shows one reader's files to no other", async () => {
  expect(await audioFiles.getFileUri("alex", "gale.mp3")).toBeNull();
  expect(await audioFiles.listFileNames("alex")).toEqual([]);
});

it("replaces an existing file", async () => {
  await audioFiles.writeFile("sam", "gale.mp3", Uint8Array.of(4, 5));

  expect([...disk.files]).toEqual([[URI, Uint8Array.of(4, 5)]]);
});

it("leaves no partly written file when the disk is full", async () => {
  disk.isFull = true;

  await expect(audioFiles.writeFile("sam", "gale.mp3", Uint8Array.of(4, 5))).rejects.toThrow();
  expect([...disk.files]).toEqual([[URI, Uint8Array.of(1, 2, 3)]]);
});

it("deletes a file, and ignores a missing one", async () => {
  await audioFiles.deleteFile("sam", "gale.mp3");
  await audioFiles.deleteFile("sam", "gale.mp3");

  expect(await audioFiles.listFileNames("sam")).toEqual([]);
});

it("deletes all the files of one reader only", async () => {
  await audioFiles.writeFile("alex", "otters.mp3", Uint8Array.of(1));
  await audioFiles.deleteAllFiles("sam");

  expect([...disk.files.keys()]).toEqual(["file:///documents/audio/alex/otters.mp3"]);
});
