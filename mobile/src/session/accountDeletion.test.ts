import { expect, it, vi } from "vitest";
import { createSignedInPhone, TEST_ACCOUNT, type FakePhone } from "../../test/fakePhone";
import { hasReaderData, startAccountStore } from "../../test/startAccountStore";
import { ApiError } from "../services/ApiError";
import { readAccount, writeAccount } from "../storage/accountStorage";

function rejectAllTokens(phone: FakePhone) {
  for (const name of Object.keys(phone.handlers)) {
    phone.handlers[name] = () => Promise.reject(new ApiError("unauthenticated", "user not found"));
  }
}

/** Leaves the app as it is after a deletion request that got no response. */
async function requestDeletionWithoutResponse(phone: FakePhone) {
  phone.handlers.deleteAccount = () => Promise.reject(new ApiError("unreachable", "no response"));
  const app = await startAccountStore(phone);
  await expect(app.deleteAccount()).rejects.toThrow("no response");
  return app;
}

it("erases everything on the phone once the server confirms", async () => {
  const phone = await createSignedInPhone();
  const app = await startAccountStore(phone);
  await app.deleteAccount();
  expect(app.getState()).toMatchObject({ session: null, signOutReason: "accountDeleted" });
  expect([...phone.storage.items]).toEqual([]);
});

it("deletes the reader's audio files", async () => {
  const phone = await createSignedInPhone();
  const deleteAllFiles = vi.spyOn(phone.services.audioFiles, "deleteAllFiles");
  await (await startAccountStore(phone)).deleteAccount();
  expect(deleteAllFiles).toHaveBeenCalledWith(TEST_ACCOUNT.uid);
});

it("deletes the phone's copy of an exported history", async () => {
  const phone = await createSignedInPhone();
  await phone.services.documents.shareJsonFile("history.json", "{}");
  await (await startAccountStore(phone)).deleteAccount();
  expect(phone.files.shared).toBeNull();
});

it("erases nothing when the server does not answer", async () => {
  const phone = await createSignedInPhone();
  await requestDeletionWithoutResponse(phone);
  expect(hasReaderData(phone)).toBe(true);
});

it("finishes on a retry when only the response was lost", async () => {
  const phone = await createSignedInPhone();
  const app = await requestDeletionWithoutResponse(phone);
  rejectAllTokens(phone);
  await app.deleteAccount();
  expect(app.getState().signOutReason).toBe("accountDeleted");
});

it("finishes at the next launch when the account proves to be gone", async () => {
  const phone = await createSignedInPhone();
  await writeAccount(phone.storage, { ...TEST_ACCOUNT, deletion: "requested" });
  rejectAllTokens(phone);
  await startAccountStore(phone);
  await vi.waitFor(() => expect([...phone.storage.items]).toEqual([]));
});

it("withdraws the request at the next launch when the account still exists", async () => {
  const phone = await createSignedInPhone();
  await writeAccount(phone.storage, { ...TEST_ACCOUNT, deletion: "requested" });
  await startAccountStore(phone);
  await vi.waitFor(async () => expect(await readAccount(phone.storage)).toEqual(TEST_ACCOUNT));
});

it("reports no deletion when the sign-in had been revoked beforehand", async () => {
  const phone = await createSignedInPhone();
  const app = await startAccountStore(phone);
  phone.handlers.deleteAccount = () => Promise.reject(new ApiError("unauthenticated", "revoked"));
  await app.deleteAccount();
  expect(app.getState().signOutReason).toBe("revoked");
  expect(hasReaderData(phone)).toBe(true);
});

it("erases the phone alone without calling the server", async () => {
  const phone = await createSignedInPhone();
  await (await startAccountStore(phone)).erasePhoneData();
  expect([...phone.storage.items]).toEqual([]);
  expect(phone.getRequests("deleteAccount")).toEqual([]);
});

it("resumes an erase that failed midway", async () => {
  const phone = await createSignedInPhone();
  const app = await startAccountStore(phone);
  vi.spyOn(phone.storage, "multiRemove").mockRejectedValueOnce(new Error("I/O error"));
  await app.deleteAccount();
  expect(app.getState().status).toBe("failed");

  const restartedApp = await startAccountStore(phone);

  expect([...phone.storage.items]).toEqual([]);
  expect(restartedApp.getState().signOutReason).toBe("accountDeleted");
});
