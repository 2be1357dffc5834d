import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Documents } from "./types";

export const documents: Documents = {
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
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
