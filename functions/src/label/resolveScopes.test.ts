import { describe, expect, it } from "vitest";
import { decodeModel } from "./modelFile";
import { resolveScopes } from "./resolveScopes";
import modelFile from "./weights/labelModel.json";

const { vocabulary } = decodeModel(modelFile);

function findScope(text: string, token: string) {
  return resolveScopes(text, vocabulary).find((term) => term.token === token)?.scope;
}

describe("resolveScopes", () => {
  it("merges a phrase across a possessive", () => {
    expect(findScope("Diver loses his life", "loses_life")).toBe("plain");
  });

  it("removes accents", () => {
    expect(findScope("Café opens", "cafe")).toBe("plain");
  });

  it.each(["No one hurt", "Driver wasn't hurt", "Driver wasn’t hurt"])("negates in: %s", (text) => {
    expect(findScope(text, "hurt")).toBe("negated");
  });

  it("ends a negation at a clause boundary", () => {
    expect(findScope("No warning as flood hits", "flood")).toBe("plain");
  });

  it("reduces the object of a reducer", () => {
    expect(findScope("Law cuts pollution", "pollution")).toBe("reduced");
  });

  it("reduces the subject of a reducer", () => {
    expect(findScope("Crime falls", "crime")).toBe("reduced");
  });

  it("resolves an absence that ends in a recovery", () => {
    expect(findScope("Missing walker is found", "missing")).toBe("reduced");
  });

  it("does not resolve an absence that ends in a body", () => {
    expect(findScope("Body of missing walker is found", "missing")).toBe("plain");
  });

  it("does not apply a negated reducer", () => {
    expect(findScope("Law fails to cut city river pollution", "pollution")).toBe("plain");
  });

  it("does not apply a reducer in a clause that reports a death", () => {
    expect(findScope("Crash victim falls to his death", "victim")).toBe("plain");
  });
});
