import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { COLLECTIONS } from "../src/collections";

type ClientFirestore = ReturnType<RulesTestContext["firestore"]>;

const OWNER_UID = "owner";
const NEW_READER_UID = "new-reader";
const STORED_FIELDS = { ownerUid: OWNER_UID, tier: "free", rewritesUsedToday: 5 };
const OWN_ENTITLEMENT_PATH = `${COLLECTIONS.entitlements}/${OWNER_UID}`;
const COLLECTION_PATHS = [
  ...Object.values(COLLECTIONS),
  "undeclaredCollection",
  `${OWN_ENTITLEMENT_PATH}/subcollection`,
];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: await readFile(new URL("../../firestore.rules", import.meta.url), "utf8") },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of COLLECTION_PATHS)
      await firestore.doc(`${path}/${OWNER_UID}`).set(STORED_FIELDS);
  });
});

afterAll(() => environment.cleanup());

function createClient(uid: string, provider: "custom" | "password" = "custom"): ClientFirestore {
  return environment
    .authenticatedContext(uid, { firebase: { sign_in_provider: provider } })
    .firestore();
}

/** Attempts every operation on the owner's document in `path`, and names those that succeed. */
async function listAllowedOperations(client: ClientFirestore, path: string): Promise<string[]> {
  const collection = client.collection(path);
  const operations: Record<string, () => Promise<unknown>> = {
    get: () => collection.doc(OWNER_UID).get(),
    list: () => collection.get(),
    listOwned: () => collection.where("ownerUid", "==", OWNER_UID).get(),
    create: () => collection.add(STORED_FIELDS),
    update: () => collection.doc(OWNER_UID).update({ isChanged: true }),
    delete: () => collection.doc(OWNER_UID).delete(),
  };
  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    try {
      await runOperation();
      allowedOperations.push(name);
    } catch (error) {
      expect(error).toMatchObject({ code: "permission-denied" });
    }
  }
  return allowedOperations;
}

describe.each(COLLECTION_PATHS)("%s", (path) => {
  const ownerOperations = path === COLLECTIONS.entitlements ? ["get"] : [];

  it("allows a signed-out client nothing", async () => {
    const client = environment.unauthenticatedContext().firestore();
    expect(await listAllowedOperations(client, path)).toEqual([]);
  });

  it("allows another reader nothing", async () => {
    expect(await listAllowedOperations(createClient("other-reader"), path)).toEqual([]);
  });

  it(`allows the owner ${ownerOperations.join() || "nothing"}`, async () => {
    expect(await listAllowedOperations(createClient(OWNER_UID), path)).toEqual(ownerOperations);
  });
});

describe("a reader's own entitlement", () => {
  it("cannot be changed to premium", async () => {
    await assertFails(
      createClient(OWNER_UID).doc(OWN_ENTITLEMENT_PATH).update({ tier: "premium" }),
    );
  });

  it("cannot be created as premium", async () => {
    const entitlements = createClient(NEW_READER_UID).collection(COLLECTIONS.entitlements);
    await assertFails(entitlements.doc(NEW_READER_UID).set({ tier: "premium" }));
  });

  it("cannot have a counter reset", async () => {
    const entitlement = createClient(OWNER_UID).doc(OWN_ENTITLEMENT_PATH);
    await assertFails(entitlement.update({ rewritesUsedToday: 0 }));
  });

  it("cannot be read with a token from another sign-in provider", async () => {
    await assertFails(createClient(OWNER_UID, "password").doc(OWN_ENTITLEMENT_PATH).get());
  });
});
