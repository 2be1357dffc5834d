import { GrpcStatus, type Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getErrorCode } from "../http/describeError";
import { HttpError } from "../http/HttpError";

const MAX_RUN_COUNT = 3;
const CONTENTION_RETRY_AFTER_SECONDS = 1;

/**
 * Runs a transaction on documents that one caller can address many times at once. When every
 * attempt loses to concurrent transactions, nothing was written and it throws `rate_limited`.
 */
export async function runContendedTransaction<Result>(
  context: ServerContext,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let runCount = 0; runCount < MAX_RUN_COUNT; runCount++) {
    try {
      return await context.getFirestore().runTransaction(updateDocuments);
    } catch (error) {
      // The SDK has already retried an aborted transaction, but it does not retry a closed one.
      if (getErrorCode(error) === GrpcStatus.ABORTED) break;
      if (!isClosedTransactionError(error)) throw error;
    }
  }
  throw new HttpError("rate_limited", "too many concurrent requests", {
    retryAfterSeconds: CONTENTION_RETRY_AFTER_SECONDS,
  });
}

/** Under lock contention, a transaction can fail with this error instead of ABORTED. */
function isClosedTransactionError(error: unknown): boolean {
  return (
    getErrorCode(error) === GrpcStatus.INVALID_ARGUMENT &&
    String(error).includes("Transaction is invalid or closed")
  );
}
