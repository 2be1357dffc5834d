import {
  isMoodRecent,
  isSupportNeeded,
  parseExportFile,
  serializeExportFile,
  type ExportFileProblem,
  type History,
} from "@softspoken/domain";
import { format } from "date-fns";
import { router } from "expo-router";
import { useRef } from "react";
import { showToast } from "../../components/ui/Toast";
import type { Session } from "../../session/openSession";
import { useSession } from "../../session/SessionContext";

const EXPORT_FAILED = "We couldn’t export your data. Please try again.";
const IMPORT_FAILED =
  "The import didn’t finish. Check the file and your phone’s free space, then try again. Nothing is added twice.";

function describeProblem(problem: ExportFileProblem): string {
  switch (problem.status) {
    case "notJson":
      return "That file is incomplete or isn’t a Softspoken export.";
    case "notAnExport":
      return "That file isn’t a Softspoken export.";
    case "newerVersion":
      return "That file is from a newer Softspoken. Update the app first.";
    case "invalidValue":
      return `That file is damaged at ${problem.path}.`;
  }
}

function describeImport({ entries, reads }: History): string {
  if (entries.length === 1) return "Imported 1 entry.";
  if (entries.length > 1) return `Imported ${entries.length} entries.`;
  return reads.length > 0 ? "Imported your reading history." : "There’s nothing new in that file.";
}

async function shareExportFile({ history, services }: Session): Promise<void> {
  const now = new Date();
  const content = serializeExportFile(await history.getState().exportHistory(), now);
  await services.documents.shareJsonFile(`softspoken-${format(now, "yyyy-MM-dd")}.json`, content);
}

async function importPickedFile({ history, services }: Session): Promise<void> {
  const text = await services.documents.pickJsonFile();
  if (text === null) return;
  const file = parseExportFile(text);
  if (file.status !== "valid") return showToast(`${describeProblem(file)} Nothing was changed.`);

  const added = await history.getState().importHistory(file.history);
  showToast(describeImport(added));
  // An old entry is masked like any other, but says nothing of how the reader feels now.
  const recentEntries = added.entries.filter((entry) => isMoodRecent(entry.createdAt, new Date()));
  if (recentEntries.some(isSupportNeeded)) router.navigate("/support");
}

/** Each action reports its outcome in a toast, and ignores a tap while a transfer is running. */
export function useDataTransfer(): { exportData: () => void; importData: () => void } {
  const session = useSession();
  const isRunning = useRef(false);

  function runTransfer(transfer: (session: Session) => Promise<void>, failure: string): void {
    if (isRunning.current) return;
    isRunning.current = true;
    transfer(session)
      .catch(() => showToast(failure))
      .finally(() => (isRunning.current = false));
  }

  return {
    exportData: () => runTransfer(shareExportFile, EXPORT_FAILED),
    importData: () => runTransfer(importPickedFile, IMPORT_FAILED),
  };
}
