import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { checkFacts, extractFacts } from "./checkFacts";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const WORDS = `the a of and to by from between one two hundred million first both % $ £ mph years at
  least over nearly not no never didn't could may May allegedly killed died dead injured arrested
  victims guilty rose fell before after safe unarmed armed said accused Sunday next year U.S. US us
  Port Varne Delacorte's Mr. CHAOS NASA They No Rs " “ ” ' 😀 שלום`.split(/\s+/);
const SEPARATORS = [" ", " ", " ", " ", ", ", ". ", "! ", "-", "\n\n"];

const newsLikeText = fc
  .array(
    fc.tuple(
      fc.oneof(fc.constantFrom(...WORDS), fc.constantFrom(...WORDS), fc.nat(50).map(String)),
      fc.constantFrom(...SEPARATORS),
    ),
    { maxLength: 40, size: "max" },
  )
  .map((parts) => parts.flat().join(""));

describe("checkFacts", () => {
  it("accepts a calm rewrite that reorders and splits sentences", () => {
    const original =
      "CHAOS in Port Varne! A shocking storm slammed the town on Sunday, killing at least 3 people and plunging 4,200 homes into darkness.";
    const rewrite =
      "At least 3 people died when a storm reached Port Varne on Sunday. In the town, 4,200 homes are without power.";
    expect(checkFacts(original, rewrite)).toMatchObject({ isPreserved: true, violations: [] });
  });

  it("names the rule and text of each violation", () => {
    expect(checkFacts("It hit 12 homes.", "It hit 21 homes.")).toMatchObject({
      isPreserved: false,
      violations: [
        { rule: "numbers", change: "missing", text: "12 homes" },
        { rule: "numbers", change: "added", text: "21 homes" },
      ],
    });
  });

  it("reports a repeated violation once", () => {
    const { violations } = checkFacts("It is in Spain. We like Spain.", "It is there. We like it.");
    expect(violations).toEqual([{ rule: "names", change: "missing", text: "Spain" }]);
  });

  it("returns the facts of the original", () => {
    expect(checkFacts("It hit Spain.", "It hit Italy.").facts).toEqual(
      extractFacts("It hit Spain."),
    );
  });

  it.each(["a", "A", "7", "1,", "a.", "a'", '"', "😀", "שלום ", "e\u0301", " "])(
    "accepts 20,000 repetitions of %j against themselves",
    (unit) => {
      const text = unit.repeat(20_000);
      expect(checkFacts(text, text).violations).toEqual([]);
    },
  );

  it("accepts any text against itself", () => {
    const anyText = fc.oneof(newsLikeText, fc.string({ unit: "binary" }), fc.string());
    fc.assert(
      fc.property(anyText, (text) => {
        expect(checkFacts(text, text).violations).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects a change to any number", () => {
    fc.assert(
      fc.property(newsLikeText, fc.nat(50), fc.nat(50), newsLikeText, (before, a, b, after) => {
        fc.pre(a !== b);
        expect(checkFacts(`${before}${a} ${after}`, `${before}${b} ${after}`).isPreserved).toBe(
          false,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
