import { beforeEach, describe, expect, it, vi } from "vitest";
import { captureLogs } from "../../test/captureLogs";
import {
  EMAIL,
  getOutcome,
  startSignInFixture,
  STRANGER_IP,
  type SignInFixture,
} from "../../test/signInFixture";
import type { TestReader } from "../../test/testServer";
import { COLLECTIONS } from "../collections";
import { computeEmailId } from "./accounts";
import { deleteAccount } from "./deleteAccount";

let fixture: SignInFixture;
let reader: TestReader;

beforeEach(async () => {
  fixture = await startSignInFixture();
  reader = await createReaderWithDocuments(EMAIL);
});

async function createReaderWithDocuments(email: string): Promise<TestReader> {
  const { uid, idToken } = await fixture.signIn(email);
  const firestore = fixture.context.getFirestore();
  await fixture.receiveCode(email);
  await firestore.collection(COLLECTIONS.entitlements).doc(uid).set({ tier: "premium" });
  await firestore.collection(COLLECTIONS.rewrites).add({ ownerUid: uid });
  return { uid, idToken };
}

/** Names the collection of each document that has `uid` or the id of `email` in its path or fields. */
async function listCollectionsOf(uid: string, email: string): Promise<string[]> {
  const pattern = new RegExp(`${uid}|${computeEmailId(fixture.context, email)}`);
  return Object.entries(await fixture.readAllDocuments())
    .filter((entry) => pattern.test(JSON.stringify(entry)))
    .map(([path]) => path.slice(0, path.indexOf("/")))
    .sort();
}

async function requestDeletion(): Promise<string> {
  return getOutcome(await fixture.server.callFunction("deleteAccount", {}, reader));
}

describe("deleteAccount", () => {
  it("deletes every document of the reader", async () => {
    await requestDeletion();
    expect(await listCollectionsOf(reader.uid, EMAIL)).toEqual([]);
  });

  it("deletes more rewrites than fit in one batch", async () => {
    const rewrites = fixture.context.getFirestore().collection(COLLECTIONS.rewrites);
    const batch = rewrites.firestore.batch();
    for (let index = 0; index < 500; index++)
      batch.create(rewrites.doc(), { ownerUid: reader.uid });
    await batch.commit();
    await requestDeletion();
    expect((await rewrites.get()).size).toBe(0);
  });

  it("keeps another reader's documents", async () => {
    const otherReader = await createReaderWithDocuments("eve@example.com");
    await requestDeletion();
    expect(await listCollectionsOf(otherReader.uid, "eve@example.com")).toEqual([
      "accounts",
      "entitlements",
      "rewrites",
      "signInCodes",
    ]);
  });

  it("keeps shared rewrites", async () => {
    const rewrites = fixture.context.getFirestore().collection(COLLECTIONS.rewrites);
    const sharedRewrite = await rewrites.add({ title: "Shared" });
    await requestDeletion();
    expect((await sharedRewrite.get()).exists).toBe(true);
  });

  it("deletes the Auth user", async () => {
    await requestDeletion();
    await expect(fixture.context.getAuth().getUser(reader.uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  it("invalidates the reader's ID token", async () => {
    await requestDeletion();
    expect((await fixture.server.callFunction("getEntitlement", {}, reader)).status).toBe(401);
  });

  it("succeeds when a concurrent request has already deleted everything", async () => {
    await requestDeletion();
    expect(await deleteAccount(fixture.context, {}, { uid: reader.uid, timeZone: "UTC" })).toEqual(
      {},
    );
  });

  it("finishes on a retry after a Firestore failure", async () => {
    captureLogs();
    vi.spyOn(fixture.context.getFirestore(), "batch").mockImplementationOnce(() => {
      throw new Error("Firestore is unavailable");
    });
    expect([await requestDeletion(), await requestDeletion()]).toEqual(["internal", "ok"]);
    expect(await listCollectionsOf(reader.uid, EMAIL)).toEqual([]);
  });

  it("finishes on a retry after an Auth failure", async () => {
    captureLogs();
    vi.spyOn(fixture.context.getAuth(), "deleteUser").mockRejectedValueOnce(new Error());
    const outcomes = [await requestDeletion(), await requestDeletion(), await requestDeletion()];
    expect(outcomes).toEqual(["internal", "ok", "unauthenticated"]);
  });

  it("gives the address a new account at its next sign-in", async () => {
    await requestDeletion();
    expect((await fixture.signIn()).uid).not.toBe(reader.uid);
  });

  it("does not reset the address's failure limit", async () => {
    await fixture.submitIncorrectCodes(5, STRANGER_IP);
    await fixture.submitIncorrectCodes(5, STRANGER_IP);
    await requestDeletion();
    const response = await fixture.verifyCode(await fixture.receiveCode(), EMAIL, STRANGER_IP);
    expect(getOutcome(response)).toBe("rate_limited");
  });

  it("does not reset the address's cooldown", async () => {
    await requestDeletion();
    expect(getOutcome(await fixture.requestCode())).toBe("rate_limited");
  });
});
