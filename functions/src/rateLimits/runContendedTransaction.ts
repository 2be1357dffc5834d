import { GrpcStatus, type Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getErrorCode } from "../http/describeError";
import { HttpError } from "../http/HttpError";

const CONTENTION_RETRY_AFTER_SECONDS = 1;

/**
 * Runs a transaction on documents that one caller can address many times at once. When Firestore
 * aborts its last attempt, nothing was written, and the caller receives `rate_limited`.
 */
export async function runContendedTransaction<Result>(
  context: ServerContext,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await context.getFirestore().runTransaction(updateDocuments);
  } catch (error) {
    if (getErrorCode(error) !== GrpcStatus.ABORTED) throw error;
    throw new HttpError("rate_limited", "too many concurrent requests", {
      retryAfterSeconds: CONTENTION_RETRY_AFTER_SECONDS,
    });
  }
}
