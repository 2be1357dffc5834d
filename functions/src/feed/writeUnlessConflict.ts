import { GrpcStatus } from "firebase-admin/firestore";

const CONFLICT_CODES: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/**
 * Awaits a Firestore write that has a precondition, and resolves to null when another writer came
 * first. Unlike a transaction, the losers of such a race do not wait for locks.
 */
export async function writeUnlessConflict<Result>(write: Promise<Result>): Promise<Result | null> {
  try {
    return await write;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}
