import { RESEND_COOLDOWN_SECONDS, verifyCodeResponseSchema } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import { getErrorCode } from "../services/ApiError";
import type { Services } from "../services/types";
import { readAccount, removeAccount, writeAccount, type Account } from "../storage/accountStorage";
import { eraseReaderStorage } from "../storage/readerStorage";
import { createTaskQueue } from "../storage/taskQueue";
import { openSession, type Session } from "./openSession";

/** Why the last session ended, for the Welcome screen to say. */
export type SignOutReason = "signedOut" | "revoked" | "accountDeleted" | "phoneErased";

export interface SentCode {
  email: string;
  sentAtMs: number;
}

interface AccountState {
  status: "loading" | "ready" | "failed";
  session: Session | null;
  signOutReason: SignOutReason | null;
  sentCode: SentCode | null;
  /** Opens the stored account, if there is one. */
  start: () => Promise<void>;
  /** Closes the session, and so stops its audio, without signing out. */
  stop: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then the phone's data. Rejects when the server has not confirmed. */
  deleteAccount: () => Promise<void>;
  /** Erases the phone's data and signs out, leaving the account on the server. */
  erasePhoneData: () => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(services: Services): AccountStore {
  const { auth, functions, storage } = services;
  const enqueueTask = createTaskQueue();
  let account: Account | null = null;
  /** A code is single use, so its token is kept for a retry when Firebase Auth is unreachable. */
  let redeemedCode: { email: string; code: string; token: string } | null = null;

  async function saveAccount(nextAccount: Account): Promise<void> {
    await writeAccount(storage, nextAccount);
    account = nextAccount;
  }

  async function beginSession(currentAccount: Account): Promise<Session> {
    const handleRevoked = (): void => void enqueueTask(() => endRevokedSession(currentAccount.uid));
    const session = await openSession(services, currentAccount, handleRevoked);
    session.signal.addEventListener(
      "abort",
      auth.observeUid((uid) => {
        if (uid !== currentAccount.uid) handleRevoked();
      }),
    );
    store.setState({ session, signOutReason: null, sentCode: null });
    return session;
  }

  async function endSession(signOutReason: SignOutReason): Promise<void> {
    if (account === null) return;
    const { uid } = account;
    await store.getState().session?.close();
    try {
      if (signOutReason === "accountDeleted" || signOutReason === "phoneErased") {
        // A full disk may refuse this marker, and the erase must go ahead regardless.
        await saveAccount({ ...account, deletion: signOutReason }).catch(() => undefined);
        await eraseReaderStorage(storage, uid);
        await services.audioFiles.deleteAllFiles(uid);
        await services.documents.deleteSharedFiles();
      }
      await auth.signOut();
      await removeAccount(storage);
      store.setState({ signOutReason });
    } catch {
      // The stored account is still there, so the next start resumes from it.
      store.setState({ status: "failed" });
    } finally {
      account = null;
      store.setState({ session: null });
    }
  }

  /** After a deletion request, a sign-in that stops working shows that the server carried it out. */
  async function endRevokedSession(uid: string): Promise<void> {
    if (account?.uid === uid) await endSession(account.deletion ? "accountDeleted" : "revoked");
  }

  /** Ends the session through `endRevokedSession` if the account is gone, else withdraws the request. */
  async function resolvePendingDeletion(session: Session): Promise<void> {
    await session.callAsReader({ name: "getEntitlement", body: {} });
    await enqueueTask(async () => {
      if (account?.uid === session.uid) await saveAccount({ ...account, deletion: null });
    });
  }

  async function restoreAccount(): Promise<void> {
    account = await readAccount(storage);
    if (account === null || store.getState().session) return;
    const { deletion } = account;
    if (deletion === "accountDeleted" || deletion === "phoneErased") return endSession(deletion);
    const session = await beginSession(account);
    // When the server is unreachable, the request stays pending until the next start.
    if (deletion === "requested") resolvePendingDeletion(session).catch(() => undefined);
  }

  async function redeemCode(email: string, code: string): Promise<string> {
    if (redeemedCode?.email !== email || redeemedCode.code !== code) {
      const { data } = await functions.callFunction({ name: "verifyCode", body: { email, code } });
      redeemedCode = { email, code, token: verifyCodeResponseSchema.parse(data).token };
    }
    return redeemedCode.token;
  }

  const store: AccountStore = createStore<AccountState>((set, get) => ({
    status: "loading",
    session: null,
    signOutReason: null,
    sentCode: null,

    async start() {
      set({ status: "loading" });
      try {
        await enqueueTask(restoreAccount);
        if (get().status === "loading") set({ status: "ready" });
      } catch {
        set({ status: "failed" });
      }
    },

    stop: () =>
      enqueueTask(async () => {
        await get().session?.close();
        set({ status: "loading", session: null });
      }),

    async requestCode(email) {
      // A reader who goes back and enters the same address continues with the code already sent.
      const { sentCode } = get();
      const cooldownMs = RESEND_COOLDOWN_SECONDS * 1000;
      if (sentCode?.email === email && Date.now() - sentCode.sentAtMs < cooldownMs) return;
      await functions.callFunction({ name: "requestCode", body: { email } });
      set({ sentCode: { email, sentAtMs: Date.now() } });
    },

    signIn: (email, code) =>
      enqueueTask(async () => {
        if (get().session) return;
        const uid = await auth.signInWithToken(await redeemCode(email, code));
        const signedInAccount = { uid, email, deletion: null };
        await saveAccount(signedInAccount);
        await beginSession(signedInAccount);
        redeemedCode = null;
      }),

    signOut: () => enqueueTask(() => endSession("signedOut")),

    deleteAccount: () =>
      enqueueTask(async () => {
        const { session } = get();
        if (account === null || session === null) return;
        const previousAccount = account;
        await saveAccount({ ...account, deletion: "requested" });
        try {
          await session.callAsReader({ name: "deleteAccount", body: {} });
        } catch (error) {
          if (getErrorCode(error) !== "unauthenticated") throw error;
          if (previousAccount.deletion === null) {
            // The sign-in had ended before this first request, so the server deleted nothing.
            await saveAccount(previousAccount);
            return endSession("revoked");
          }
        }
        await endSession("accountDeleted");
      }),

    erasePhoneData: () => enqueueTask(() => endSession("phoneErased")),
  }));
  return store;
}
