import { describe, expect, it, vi } from "vitest";
import { createFakePhone, createSignedInPhone, TEST_ACCOUNT } from "../../test/fakePhone";
import { createDeferred, createEntitlement } from "../../test/fixtures";
import { hasReaderData, startAccountStore } from "../../test/startAccountStore";
import { ApiError } from "../services/ApiError";

const PING = { name: "getEntitlement", body: {} };

describe("signing in", () => {
  it("is remembered after a restart", async () => {
    const phone = createFakePhone();
    await (await startAccountStore(phone)).signIn("ana@example.test", "481907");
    expect((await startAccountStore(phone)).getSession().email).toBe("ana@example.test");
  });

  it("does not wait for Firebase Auth at launch", async () => {
    const phone = await createSignedInPhone();
    phone.services.auth.observeUid = () => () => undefined;
    phone.services.auth.getIdToken = () => createDeferred<string>().promise;
    expect((await startAccountStore(phone)).getSession().uid).toBe(TEST_ACCOUNT.uid);
  });

  it("does not spend the code again when Firebase Auth was unreachable", async () => {
    const phone = createFakePhone();
    vi.spyOn(phone.services.auth, "signInWithToken").mockRejectedValueOnce(
      new ApiError("unreachable", "offline"),
    );
    const app = await startAccountStore(phone);
    await expect(app.signIn("ana@example.test", "481907")).rejects.toThrow("offline");
    await app.signIn("ana@example.test", "481907");
    expect(phone.getRequests("verifyCode")).toHaveLength(1);
  });

  it("requests one code for the same address within the cooldown", async () => {
    const phone = createFakePhone();
    const app = await startAccountStore(phone);
    await app.requestCode("ana@example.test");
    await app.requestCode("ana@example.test");
    expect(phone.getRequests("requestCode")).toHaveLength(1);
  });
});

describe("the ID token", () => {
  it("is refreshed silently when it has expired", async () => {
    const phone = await createSignedInPhone();
    phone.handlers.getEntitlement = ({ idToken }) => {
      if (idToken?.startsWith("cached")) throw new ApiError("unauthenticated", "expired");
      return { data: "answer" };
    };
    const app = await startAccountStore(phone);
    expect((await app.getSession().callAsReader(PING)).data).toBe("answer");
  });

  it("ends the session and keeps the history when it is revoked", async () => {
    const phone = await createSignedInPhone();
    const app = await startAccountStore(phone);
    phone.handlers.getEntitlement = () =>
      Promise.reject(new ApiError("unauthenticated", "revoked"));
    await expect(app.getSession().callAsReader(PING)).rejects.toThrow("revoked");
    await vi.waitFor(() =>
      expect(app.getState()).toMatchObject({ session: null, signOutReason: "revoked" }),
    );
    expect(hasReaderData(phone)).toBe(true);
  });

  it("keeps the session when the server is unreachable", async () => {
    const phone = await createSignedInPhone();
    phone.setOnline(false);
    const app = await startAccountStore(phone);
    await expect(app.getSession().callAsReader(PING)).rejects.toMatchObject({
      code: "unreachable",
    });
    expect(app.getSession().signal.aborted).toBe(false);
  });
});

describe("a second account on the phone", () => {
  it("starts with none of the first account's settings", async () => {
    const app = await startAccountStore(await createSignedInPhone({ mutedWords: ["election"] }));
    await app.signOut();
    await app.signIn("ana@example.test", "481907");
    expect(app.getSession().settings.getState().values.mutedWords).toEqual([]);
  });

  it("leaves the first account's data for its return", async () => {
    const app = await startAccountStore(await createSignedInPhone({ mutedWords: ["election"] }));
    await app.signOut();
    await app.signIn("ana@example.test", "481907");
    await app.signOut();
    await app.signIn(TEST_ACCOUNT.email, "481907");
    expect(app.getSession().settings.getState().values.mutedWords).toEqual(["election"]);
  });

  it("does not receive a response that was meant for the first", async () => {
    const phone = await createSignedInPhone();
    const lateResponse = createDeferred<{ data: unknown }>();
    phone.handlers.getEntitlement = ({ idToken }) =>
      idToken?.endsWith(TEST_ACCOUNT.uid) ? lateResponse.promise : { data: createEntitlement() };
    const app = await startAccountStore(phone);
    const lateRefresh = app.getSession().entitlement.getState().refreshEntitlement();
    await app.signOut();
    await app.signIn("ana@example.test", "481907");
    await app.getSession().entitlement.getState().refreshEntitlement();

    lateResponse.resolve({ data: createEntitlement({ tier: "premium" }) });
    await lateRefresh;

    expect(app.getSession().entitlement.getState().current?.tier).toBe("free");
    expect([...phone.storage.items.values()].join()).not.toContain("premium");
  });

  it("never lends its token to a request of the first", async () => {
    const app = await startAccountStore(await createSignedInPhone());
    const firstSession = app.getSession();
    await app.signOut();
    await app.signIn("ana@example.test", "481907");
    await expect(firstSession.callAsReader(PING)).rejects.toMatchObject({
      code: "unauthenticated",
    });
    expect(app.getSession().email).toBe("ana@example.test");
  });
});
