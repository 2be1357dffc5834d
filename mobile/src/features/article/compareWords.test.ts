import { expect, it } from "vitest";
import { compareWords } from "./compareWords";

it("groups consecutive kept, removed and added words", () => {
  expect(
    compareWords({
      original: "A storm slammed into Port Ellis",
      rewrite: "A storm reached Port Ellis",
    }),
  ).toEqual([
    { change: "kept", text: "A storm" },
    { change: "removed", text: "slammed into" },
    { change: "added", text: "reached" },
    { change: "kept", text: "Port Ellis" },
  ]);
});

it.each([
  ["an emoji sequence", "👨‍👩‍👧", "👨‍👩‍👦"],
  ["an Arabic word", "عاصفة", "عاصف"],
])("does not split %s", (_description, original, rewrite) => {
  expect(compareWords({ original, rewrite }).map((run) => run.text)).toEqual([original, rewrite]);
});
