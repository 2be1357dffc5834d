import { z } from "zod";
import type { KeyValueStorage } from "../services/types";
import { decodeValue, encodeValue } from "./storedValue";

const ACCOUNT_KEY = "account";

const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /**
   * "requested": the server was asked to delete the account and has not answered.
   * "accountDeleted", "phoneErased": that outcome is decided, and the phone's data must be removed.
   */
  deletion: z.enum(["requested", "accountDeleted", "phoneErased"]).nullable(),
});

/** The signed-in account. It lets the app open without waiting for Firebase Auth's network check. */
export type Account = z.infer<typeof accountSchema>;

/** An unreadable record counts as signed out: signing in again restores it and loses nothing. */
export async function readAccount(storage: KeyValueStorage): Promise<Account | null> {
  const text = await storage.getItem(ACCOUNT_KEY);
  try {
    return text === null ? null : decodeValue(text, accountSchema);
  } catch {
    return null;
  }
}

export function writeAccount(storage: KeyValueStorage, account: Account): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, encodeValue(account));
}

export function removeAccount(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([ACCOUNT_KEY]);
}
