import type { Auth } from "firebase-admin/auth";
import type { Firestore, Query } from "firebase-admin/firestore";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { getErrorCode } from "../http/describeError";
import type { Reader } from "../http/types";

const DELETE_BATCH_SIZE = 500;

/**
 * Deletes the reader's documents and then the Auth user. Until that last step the ID token stays
 * valid, so the app can repeat the request after a partial failure.
 */
export async function deleteAccount(
  context: ServerContext,
  _body: object,
  { uid }: Reader,
): Promise<object> {
  const firestore = context.getFirestore();
  await deleteUsageDocuments(firestore, uid);
  await deleteEmailDocuments(firestore, uid);
  await deleteAuthUser(context.getAuth(), uid);
  // A request that ran between the two steps above may have written them again.
  await deleteUsageDocuments(firestore, uid);
  return {};
}

async function deleteUsageDocuments(firestore: Firestore, uid: string): Promise<void> {
  await deleteMatches(queryOwnedDocuments(firestore, COLLECTIONS.rewrites, uid));
  await firestore.collection(COLLECTIONS.entitlements).doc(uid).delete();
}

function queryOwnedDocuments(firestore: Firestore, collection: string, uid: string): Query {
  return firestore.collection(collection).where("ownerUid", "==", uid).select();
}

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.limit(DELETE_BATCH_SIZE).get();
  const batch = query.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === DELETE_BATCH_SIZE) await deleteMatches(query);
}

/** One batch, because the account document is the only link from `uid` to its pending code. */
async function deleteEmailDocuments(firestore: Firestore, uid: string): Promise<void> {
  const { docs } = await queryOwnedDocuments(firestore, COLLECTIONS.accounts, uid).get();
  const batch = firestore.batch();
  for (const { id, ref } of docs) {
    batch.delete(ref).delete(firestore.collection(COLLECTIONS.signInCodes).doc(id));
  }
  await batch.commit();
}

async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (getErrorCode(error) !== "auth/user-not-found") throw error;
  }
}
