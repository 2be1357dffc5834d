import type { AudioFiles } from "../../../mobile/src/services/audio/types";

/** One object URL for each file, because a URL holds its audio in memory until the page closes. */
const objectUrls = new Map<string, string>();

function getCacheName(uid: string): string {
  return `audio/${uid}`;
}

function openCache(uid: string): Promise<Cache> {
  return caches.open(getCacheName(uid));
}

/** Keeps files in the Cache API, where they survive a reload. */
export const browserAudioFiles: AudioFiles = {
  async writeFile(uid, fileName, bytes) {
    const response = new Response(bytes, { headers: { "Content-Type": "audio/mpeg" } });
    await (await openCache(uid)).put(`/${fileName}`, response);
    objectUrls.delete(`${uid}/${fileName}`);
  },

  async getFileUri(uid, fileName) {
    const response = await (await openCache(uid)).match(`/${fileName}`);
    if (!response) return null;
    const path = `${uid}/${fileName}`;
    const url = objectUrls.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(path, url);
    return url;
  },

  async listFileNames(uid) {
    const requests = await (await openCache(uid)).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async deleteFile(uid, fileName) {
    await (await openCache(uid)).delete(`/${fileName}`);
  },

  async deleteAllFiles(uid) {
    await caches.delete(getCacheName(uid));
  },
};
