import { getDocumentAsync } from "expo-document-picker";
import { showToast } from "../../mobile/src/components/ui/Toast";
import { device } from "../../mobile/src/services/device";
import type { Device, Documents } from "../../mobile/src/services/types";

/** A desktop browser has no share sheet and no settable system appearance. */
export const browserDevice: Device = {
  ...device,
  async shareUrl(url) {
    await navigator.clipboard.writeText(url);
    showToast("Link copied");
  },
  setColorScheme: () => undefined,
};

export const browserDocuments: Documents = {
  shareJsonFile(fileName, content) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "application/json" }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },

  deleteSharedFiles: () => Promise.resolve(),

  async pickJsonFile() {
    const { assets } = await getDocumentAsync();
    return assets?.[0]?.file?.text() ?? null;
  },
};
