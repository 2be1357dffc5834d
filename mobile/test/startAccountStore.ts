import { createAccountStore } from "../src/session/accountStore";
import { TEST_ACCOUNT, type FakePhone } from "./fakePhone";

/** Launches the app's account store on `phone`. Calling it again is a restart. */
export async function startAccountStore(phone: FakePhone) {
  const store = createAccountStore(phone.services);
  await store.getState().start();
  function getSession() {
    const { session } = store.getState();
    if (!session) throw new Error("No reader is signed in");
    return session;
  }
  return { ...store.getState(), getState: store.getState, getSession };
}

export function hasReaderData(phone: FakePhone): boolean {
  return phone.storage.items.has(`reader/${TEST_ACCOUNT.uid}/settings`);
}
