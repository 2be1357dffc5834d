import { emailSchema } from "@softspoken/domain";
import { randomUUID } from "node:crypto";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { runContendedTransaction } from "../firestore/runContendedTransaction";
import { computeHmac } from "../hashing";

/** Returns the id of the address's documents in `accounts` and `signInCodes`. */
export function computeEmailId(context: ServerContext, email: string): string {
  return computeHmac(context.getServerSecret(), ["email", emailSchema.parse(email)]);
}

/**
 * Returns the uid of `email` from our own mapping. Firebase Auth is not searched by address,
 * because anyone can register an unverified address there through another provider.
 */
export function findOrCreateUid(context: ServerContext, email: string): Promise<string> {
  const accounts = context.getFirestore().collection(COLLECTIONS.accounts);
  const reference = accounts.doc(computeEmailId(context, email));
  return runContendedTransaction(context, async (transaction) => {
    const account = await transaction.get(reference);
    if (account.exists) return account.get("ownerUid") as string;
    const ownerUid = randomUUID();
    transaction.create(reference, { ownerUid });
    return ownerUid;
  });
}
