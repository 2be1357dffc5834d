import axios from "axios";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { EMAIL, startSignInFixture, type SignInFixture } from "../../test/signInFixture";
import type { TestReader } from "../../test/testServer";
import { findOrCreateUid } from "./accounts";

let fixture: SignInFixture;

beforeEach(async () => {
  fixture = await startSignInFixture();
});

async function signUpWithPassword(email: string): Promise<TestReader> {
  const { data } = await axios.post<{ localId: string; idToken: string }>(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`,
    { email, password: randomUUID(), returnSecureToken: true },
  );
  return { uid: data.localId, idToken: data.idToken };
}

describe("accounts", () => {
  it("gives one account to an address in any letter case and with surrounding spaces", async () => {
    const { uid } = await fixture.signIn(EMAIL);
    expect((await fixture.signIn(" ADA@Example.com ")).uid).toBe(uid);
  });

  it("gives different addresses different accounts", async () => {
    const { uid } = await fixture.signIn(EMAIL);
    expect((await fixture.signIn("eve@example.com")).uid).not.toBe(uid);
  });

  it("signs in to the account that findOrCreateUid created", async () => {
    const uid = await findOrCreateUid(fixture.context, "Ada@example.com");
    expect((await fixture.signIn(EMAIL)).uid).toBe(uid);
  });

  it("creates one account for parallel calls", async () => {
    const [firstUid, secondUid] = await Promise.all([
      findOrCreateUid(fixture.context, EMAIL),
      findOrCreateUid(fixture.context, EMAIL),
    ]);
    expect(secondUid).toBe(firstUid);
  });

  it("stores no email address in Firestore", async () => {
    await fixture.signIn();
    expect(JSON.stringify(await fixture.readAllDocuments())).not.toContain(EMAIL);
  });
});

describe("a password account that someone else registered for the address", () => {
  it("is not the account that the owner signs in to", async () => {
    const email = `${randomUUID()}@example.com`;
    const stranger = await signUpWithPassword(email);
    expect((await fixture.signIn(email)).uid).not.toBe(stranger.uid);
  });

  it.each([
    "deleteAccount",
    "getEntitlement",
    "feed",
    "label",
    "rewrite",
    "narrate",
    "getWeather",
  ] as const)("cannot call %s", async (functionName) => {
    const stranger = await signUpWithPassword(`${randomUUID()}@example.com`);
    expect((await fixture.server.callFunction(functionName, {}, stranger)).status).toBe(401);
  });
});
