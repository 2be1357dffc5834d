import { expect, it } from "vitest";
import { inflectTerm } from "./inflectTerm";

it.each([
  ["rob", ["robs", "robbed", "robbing"]],
  ["rescue", ["rescues", "rescued", "rescuing"]],
  ["bury", ["buries", "buried", "burying"]],
  ["crash", ["crashes", "crashed", "crashing"]],
])("inflects %s", (word, expectedForms) => {
  expect(inflectTerm(word, () => true)).toEqual(expectedForms);
});

it("inflects the first and last word of a phrase to known words only", () => {
  const isKnownWord = (word: string) => ["opens", "fires"].includes(word);
  expect(inflectTerm("open_fire", isKnownWord)).toEqual(["opens_fire", "open_fires"]);
});
