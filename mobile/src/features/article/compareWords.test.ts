import { expect, it } from "vitest";
import { compareWords } from "./compareWords";

it("groups consecutive kept, removed and added words", () => {
  expect(
    compareWords({
      original: "The river tore through Aldwick Bridge",
      rewrite: "The river flooded Aldwick Bridge",
    }),
  ).toEqual([
    { change: "kept", text: "The river" },
    { change: "removed", text: "tore through" },
    { change: "added", text: "flooded" },
    { change: "kept", text: "Aldwick Bridge" },
  ]);
});

it.each([
  ["an emoji sequence", "👨‍👩‍👧", "👨‍👩‍👦"],
  ["an Arabic word", "عاصفة", "عاصف"],
])("does not split %s", (_description, original, rewrite) => {
  expect(compareWords({ original, rewrite }).map((run) => run.text)).toEqual([original, rewrite]);
});
