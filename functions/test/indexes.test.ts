// The Firestore emulator ignores indexes and TTL policies, so no emulator test detects a missing one.
import { describe, expect, it } from "vitest";
import { fieldOverrides } from "../../firestore.indexes.json";
import { COLLECTIONS } from "../src/collections";

const PERMANENT_COLLECTIONS: string[] = [COLLECTIONS.accounts, COLLECTIONS.entitlements];

describe("firestore.indexes.json", () => {
  it.each(Object.values(COLLECTIONS))("exempts %s from automatic indexing", (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: "*", indexes: [] });
  });

  it("declares a TTL on deleteAt for exactly the collections that expire", () => {
    const expectedPolicies = Object.values(COLLECTIONS)
      .filter((collection) => !PERMANENT_COLLECTIONS.includes(collection))
      .map((collectionGroup) => ({
        collectionGroup,
        fieldPath: "deleteAt",
        ttl: true,
        indexes: [],
      }));
    expect(new Set(fieldOverrides.filter(({ ttl }) => ttl))).toEqual(new Set(expectedPolicies));
  });

  it.each([COLLECTIONS.accounts, COLLECTIONS.rewrites])(
    "indexes ownerUid in %s, which deleteAccount queries",
    (collectionGroup) => {
      expect(fieldOverrides).toContainEqual({
        collectionGroup,
        fieldPath: "ownerUid",
        indexes: [{ order: "ASCENDING", queryScope: "COLLECTION" }],
      });
    },
  );
});
