import type { DocumentData, DocumentSnapshot } from "firebase-admin/firestore";
import { writeIfUnchanged, writeUnlessConflict } from "./conditionalWrites";

/**
 * Exclusive write access to one document. It ends when anyone else writes or deletes the document,
 * after which both methods do nothing. Calls must not overlap.
 */
export interface DocumentLease {
  updateDocument(fields: DocumentData): Promise<void>;
  deleteDocument(): Promise<void>;
}

/**
 * Writes `leaseFields`, which tell other readers of the document how long to wait for the holder.
 * Resolves to null when the document changed after `snapshot`.
 */
export async function acquireDocumentLease(
  snapshot: DocumentSnapshot,
  leaseFields: DocumentData,
): Promise<DocumentLease | null> {
  const acquisition = await writeIfUnchanged(snapshot, leaseFields);
  if (!acquisition) return null;

  let lastUpdateTime = acquisition.writeTime;
  return {
    async updateDocument(fields) {
      const result = await writeUnlessConflict(snapshot.ref.update(fields, { lastUpdateTime }));
      if (result) lastUpdateTime = result.writeTime;
    },
    async deleteDocument() {
      await writeUnlessConflict(snapshot.ref.delete({ lastUpdateTime }));
    },
  };
}
