import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteResult,
} from "firebase-admin/firestore";
import { getErrorCode } from "../http/describeError";

/** Another writer created, changed or deleted the document first. */
const CONFLICT_CODES = new Set<unknown>([
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
]);

/**
 * Awaits a Firestore write that has a precondition, and resolves to null when another writer came
 * first. Unlike a transaction, the losers of such a race do not wait for locks.
 */
export async function writeUnlessConflict<Result>(write: Promise<Result>): Promise<Result | null> {
  try {
    return await write;
  } catch (error) {
    if (CONFLICT_CODES.has(getErrorCode(error))) return null;
    throw error;
  }
}

/** Creates or updates the document, or resolves to null when it changed after `snapshot`. */
export function writeIfUnchanged(
  { ref, updateTime }: DocumentSnapshot,
  fields: DocumentData,
): Promise<WriteResult | null> {
  return writeUnlessConflict(
    updateTime ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields),
  );
}
