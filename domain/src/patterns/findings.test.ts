import { describe, expect, it } from "vitest";
import type { CheckIn, Reflection } from "../history/records";
import { createCheckIn, createReflection } from "../history/test/fixtures";
import { compareMoods, selectFindings, type MoodComparison } from "./findings";

describe("compareMoods", () => {
  function listChanges(checkIn: Partial<CheckIn>, reflection: Partial<Reflection>) {
    return compareMoods([createReflection(reflection)], [createCheckIn(checkIn)]).map(
      ({ change }) => change,
    );
  }

  it.each([
    ["anxious", "tired", "better"],
    ["upbeat", "curious", "worse"],
    ["anxious", "low", "same"],
  ] as const)("rates %s then %s as %s", (before, after, change) => {
    expect(listChanges({ preset: before }, { preset: after })).toEqual([change]);
  });

  it("skips a check-in that is 6 hours older", () => {
    expect(listChanges({ createdAt: "2026-06-10T02:00:00.000Z" }, {})).toEqual([]);
  });

  it("skips a custom mood", () => {
    expect(listChanges({ preset: null, customText: "scattered" }, {})).toEqual([]);
  });

  it("skips a reflection without a check-in", () => {
    expect(listChanges({}, { checkInId: null })).toEqual([]);
  });
});

describe("selectFindings", () => {
  function createComparisons(
    count: number,
    change: MoodComparison["change"],
    story: Partial<Reflection> = {},
  ): MoodComparison[] {
    return Array.from({ length: count }, () => ({ change, reflection: createReflection(story) }));
  }

  it("reports nothing from four reflections", () => {
    expect(selectFindings(createComparisons(4, "better"))).toEqual([]);
  });

  it("reports a section with its counts", () => {
    const comparisons = [...createComparisons(5, "better"), ...createComparisons(1, "worse")];

    expect(selectFindings(comparisons)).toEqual([
      { group: "world", change: "better", count: 5, sampleSize: 6 },
    ]);
  });

  it("reports the clearest section and the clearest intensity band", () => {
    const findings = selectFindings([
      ...createComparisons(6, "better", { section: "science" }),
      ...createComparisons(5, "worse", { section: "world", storyIntensity: 8 }),
    ]);

    expect(findings.map(({ group }) => group)).toEqual(["science", "highIntensity"]);
  });

  it("does not repeat a section's stories as an intensity band", () => {
    const findings = selectFindings(createComparisons(5, "worse", { storyIntensity: 8 }));

    expect(findings.map(({ group }) => group)).toEqual(["world"]);
  });

  it("singles out no section with fewer than five reflections", () => {
    const findings = selectFindings([
      ...createComparisons(4, "better", { section: "science" }),
      ...createComparisons(1, "worse"),
    ]);

    expect(findings).toEqual([{ group: "all", change: "better", count: 4, sampleSize: 5 }]);
  });

  it("singles out no section whose reflections disagree", () => {
    const findings = selectFindings([
      ...createComparisons(3, "better"),
      ...createComparisons(2, "worse"),
    ]);

    expect(findings.map(({ group }) => group)).toEqual(["all"]);
  });
});
