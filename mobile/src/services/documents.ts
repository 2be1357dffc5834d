import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "./types";

/** A file outlives `shareAsync`, because on Android the receiving app reads it afterwards. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

export const documents: Documents = {
  async shareJsonFile(fileName, content) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },

  async pickJsonFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const temporaryCopy = new File(asset.uri);
    try {
      return await temporaryCopy.text();
    } finally {
      temporaryCopy.delete();
    }
  },
};
