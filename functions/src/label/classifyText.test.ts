import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { classifyText } from "./classifyText";

// None of these texts is in the training data.
const FATAL_HEADLINE = "Seven killed as bomb explodes on commuter train";
const ROUTINE_SENTENCE = "The committee will publish the timetable for its next meeting on Monday.";

describe("classifyText", () => {
  it.each([
    FATAL_HEADLINE,
    "Earthquake kills 300 in mountain villages",
    "Man stabbed to death outside station",
    "Five die in motorway crash",
    "Two survive ferry disaster that killed 90",
    "Music festival stage collapse kills 3",
    "Rugby player murdered after cup final",
  ])("gives a violent death or disaster intensity 8 or more: %s", (text) => {
    expect(classifyText(text).intensity).toBeGreaterThanOrEqual(8);
  });

  it.each([
    "Senate debates transport budget",
    "Opposition attacks minister over tax plan",
    "Governor kills plan for new stadium",
  ])("keeps routine politics at intensity 5 or less: %s", (text) => {
    expect(classifyText(text).intensity).toBeLessThanOrEqual(5);
  });

  it.each([
    ["distressing", FATAL_HEADLINE],
    ["serious", "Steel firm to lay off 900 workers"],
    ["neutral", "Council publishes meeting dates"],
    ["hopeful", "Study finds a way to make batteries cheaper"],
    ["uplifting", "Joy as childhood friends are reunited at wedding"],
  ])("selects the tone %s for: %s", (tone, text) => {
    expect(classifyText(text).tone).toBe(tone);
  });

  it.each(["New drug cuts cancer deaths by half", "Violent crime falls across the country"])(
    "scores a reduction of harm as positive: %s",
    (text) => {
      expect(classifyText(text).valence).toBeGreaterThan(0);
    },
  );

  it("does not let pleasant words offset a death", () => {
    expect(classifyText("Beloved teacher loses her life on holiday").tone).toBe("distressing");
  });

  it.each(["Arsenal destroy Chelsea to win derby", "Yankees crush Red Sox in playoff opener"])(
    "gives figurative violence in sport intensity 3 or less: %s",
    (text) => {
      expect(classifyText(text).intensity).toBeLessThanOrEqual(3);
    },
  );

  it("scores a death in old age below a death in an accident", () => {
    expect(classifyText("Painter dies at 93").intensity).toBeLessThan(
      classifyText("Painter dies at crash scene").intensity,
    );
  });

  it("labels an obituary serious however warm its wording is", () => {
    expect(classifyText("Joyful, award-winning storyteller dies at 91").tone).toBe("serious");
  });

  it.each(["No one killed in bus depot fire", "Tax bill killed in Senate"])(
    "does not treat a negated or figurative death as distressing: %s",
    (text) => {
      expect(classifyText(text).tone).not.toBe("distressing");
    },
  );

  it("keeps the intensity of a fatal headline above a long routine text", () => {
    const text = `${FATAL_HEADLINE}\n${`${ROUTINE_SENTENCE} `.repeat(200)}`;
    expect(classifyText(text).intensity).toBe(classifyText(FATAL_HEADLINE).intensity);
  });

  it("does not increase the intensity of a repeated sentence", () => {
    const sentence = "Commuters complained about delays and rising fares.\n";
    expect(classifyText(sentence.repeat(200)).intensity).toBe(classifyText(sentence).intensity);
  });

  it("ignores letter case", () => {
    expect(classifyText(FATAL_HEADLINE.toUpperCase())).toEqual(classifyText(FATAL_HEADLINE));
  });

  it.each(["", " \n", "12345", "天気予報", "__proto__"])("is neutral about %j", (text) => {
    expect(classifyText(text).tone).toBe("neutral");
  });

  it("returns an intensity from 0 to 10 for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.lorem()), (text) => {
        expect([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).toContain(classifyText(text).intensity);
      }),
      { seed: 1 },
    );
  });
});
