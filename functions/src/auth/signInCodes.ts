import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@softspoken/domain";
import { addMinutes } from "date-fns/addMinutes";
import { Timestamp, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { randomInt, timingSafeEqual } from "node:crypto";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { computeHmac } from "../hashing";
import { computeEmailId } from "./accounts";

export interface StoredCode {
  codeHmac: string;
  attemptCount: number;
  /** The code's expiry. */
  deleteAt: Timestamp;
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

export function getCodeReference(context: ServerContext, email: string): DocumentReference {
  const signInCodes = context.getFirestore().collection(COLLECTIONS.signInCodes);
  return signInCodes.doc(computeEmailId(context, email));
}

/** Replaces any earlier code of `email`. */
export async function storeCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const storedCode: StoredCode = {
    codeHmac: computeCodeHmac(context, email, code),
    attemptCount: 0,
    deleteAt: Timestamp.fromDate(addMinutes(context.getCurrentTime(), CODE_LIFETIME_MINUTES)),
  };
  await getCodeReference(context, email).set(storedCode);
}

/** Returns null when `email` has no code or its code has expired. */
export async function readCode(
  context: ServerContext,
  transaction: Transaction,
  email: string,
): Promise<StoredCode | null> {
  const snapshot = await transaction.get(getCodeReference(context, email));
  const storedCode = snapshot.data() as StoredCode | undefined;
  return storedCode && storedCode.deleteAt.toDate() > context.getCurrentTime() ? storedCode : null;
}

export function isMatchingCode(
  context: ServerContext,
  storedCode: StoredCode,
  email: string,
  code: string,
): boolean {
  return timingSafeEqual(
    Buffer.from(storedCode.codeHmac),
    Buffer.from(computeCodeHmac(context, email, code)),
  );
}

function computeCodeHmac(context: ServerContext, email: string, code: string): string {
  return computeHmac(context.getServerSecret(), ["signInCode", email, code]);
}
