import { Directory, File, Paths } from "expo-file-system";
import type { AudioFiles } from "./types";

/** Under the documents directory, because the system may empty the cache directory at any time. */
function getDirectory(uid: string): Directory {
  return new Directory(Paths.document, "audio", uid);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** expo-file-system is synchronous; this turns its exceptions into rejections. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const audioFiles: AudioFiles = {
  writeFile: (uid, fileName, bytes) =>
    runAsync(() => {
      const directory = getDirectory(uid);
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, `${fileName}.partial`);
      const file = new File(directory, fileName);
      try {
        temporaryFile.write(bytes);
      } catch (error) {
        deleteIfPresent(temporaryFile);
        throw error;
      }
      deleteIfPresent(file);
      temporaryFile.move(file);
    }),

  getFileUri: (uid, fileName) =>
    runAsync(() => {
      const file = new File(getDirectory(uid), fileName);
      return file.exists ? file.uri : null;
    }),

  listFileNames: (uid) =>
    runAsync(() => {
      const directory = getDirectory(uid);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),

  deleteFile: (uid, fileName) =>
    runAsync(() => deleteIfPresent(new File(getDirectory(uid), fileName))),

  deleteAllFiles: (uid) => runAsync(() => deleteIfPresent(getDirectory(uid))),
};
