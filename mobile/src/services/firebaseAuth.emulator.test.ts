import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createTestContext } from "../../../functions/test/testServer";
import { createAuthService } from "./firebaseAuth";

const adminAuth = createTestContext().getAuth();

async function signInNewReader() {
  const auth = initializeAuth(initializeApp({ apiKey: "test" }, randomUUID()));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const service = createAuthService(auth);
  return {
    service,
    uid: await service.signInWithToken(await adminAuth.createCustomToken(randomUUID())),
  };
}

it("refreshes to an ID token that the server accepts", async () => {
  const { service, uid } = await signInNewReader();
  const idToken = await service.getIdToken(uid, true);
  expect((await adminAuth.verifyIdToken(idToken ?? "")).uid).toBe(uid);
});

it("gives no token for another uid", async () => {
  const { service } = await signInNewReader();
  expect(await service.getIdToken("another-uid", false)).toBeNull();
});

it("gives no token once the account is deleted", async () => {
  const { service, uid } = await signInNewReader();
  await adminAuth.deleteUser(uid);
  expect(await service.getIdToken(uid, true)).toBeNull();
});
