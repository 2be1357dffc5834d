import { expect, it } from "vitest";
import { createTestContext } from "../../test/testServer";
import { acquireDocumentLease } from "./documentLease";

function createReference() {
  return createTestContext().getFirestore().doc("leases/example");
}

it("grants one lease to parallel callers that read the same snapshot", async () => {
  const snapshot = await createReference().get();
  const leases = await Promise.all(
    [1, 2, 3].map((holder) => acquireDocumentLease(snapshot, { holder })),
  );
  expect(leases.filter((lease) => lease !== null)).toHaveLength(1);
});

it("grants no lease on a document that was deleted after the snapshot", async () => {
  const reference = createReference();
  await reference.create({ holder: 1 });
  const snapshot = await reference.get();
  await reference.delete();
  expect(await acquireDocumentLease(snapshot, { holder: 2 })).toBeNull();
});

it("stays valid after its holder's own updates", async () => {
  const reference = createReference();
  const lease = await acquireDocumentLease(await reference.get(), { step: 0 });
  for (const step of [1, 1, 2]) await lease?.updateDocument({ step });
  expect((await reference.get()).data()).toEqual({ step: 2 });
});

it("does not recreate a deleted document", async () => {
  const reference = createReference();
  const lease = await acquireDocumentLease(await reference.get(), { step: 0 });
  await reference.delete();
  await lease?.updateDocument({ step: 1 });
  expect((await reference.get()).exists).toBe(false);
});
