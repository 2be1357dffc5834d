import { describe, expect, it } from "vitest";
import type { Article } from "../article";
import { isDeferringHeavyStories, rankStories } from "./rankStories";
import { createStory } from "./test/createStory";

const getIds = (stories: Article[]) => stories.map((story) => story.id);

function createStories(count: number, overrides: Parameters<typeof createStory>[0]) {
  return Array.from({ length: count }, (_, index) =>
    createStory({ id: `${JSON.stringify(overrides)}-${index}`, ...overrides }),
  );
}

describe("isDeferringHeavyStories", () => {
  it.each([
    ["anxious", 4, true],
    ["low", 5, true],
    ["anxious", 3, false],
    ["low", null, false],
    ["tired", 5, false],
    [null, 5, false],
  ] as const)("for %s at intensity %s returns %s", (preset, intensity, expected) => {
    expect(isDeferringHeavyStories({ preset, intensity })).toBe(expected);
  });
});

describe("rankStories", () => {
  const stories = [
    createStory({ id: "intensity-2", ageMinutes: 40, intensity: 2 }),
    createStory({ id: "intensity-8", ageMinutes: 10, intensity: 8, section: "health" }),
    createStory({ id: "intensity-10", ageMinutes: 30, intensity: 10 }),
    createStory({ id: "intensity-7", ageMinutes: 20, intensity: 7 }),
  ];

  it("orders every story newest first before a check-in", () => {
    expect(getIds(rankStories(stories, null).mainStories)).toEqual([
      "intensity-8",
      "intensity-7",
      "intensity-10",
      "intensity-2",
    ]);
  });

  it("defers stories of intensity 8 or more for a strongly low mood", () => {
    const { mainStories, deferredStories } = rankStories(stories, { preset: "low", intensity: 5 });

    expect(getIds(mainStories)).toEqual(["intensity-7", "intensity-2"]);
    expect(getIds(deferredStories)).toEqual(["intensity-8", "intensity-10"]);
  });

  it("selects the 60 newest stories of a single publisher", () => {
    const newerStories = createStories(60, { ageMinutes: 1 });
    const olderStories = createStories(40, { ageMinutes: 2 });

    expect(rankStories([...olderStories, ...newerStories], null).mainStories).toEqual(newerStories);
  });

  it("keeps a section whose stories are all older than the others", () => {
    const foodStories = createStories(10, { section: "food", ageMinutes: 900 });

    const { mainStories } = rankStories([...createStories(90, {}), ...foodStories], null);

    expect(mainStories.slice(50)).toEqual(foodStories);
  });

  it("keeps a publisher whose stories are all older than the others", () => {
    const weeklyStories = createStories(10, { source: "The Weekly", ageMinutes: 900 });

    const { mainStories } = rankStories([...createStories(90, {}), ...weeklyStories], null);

    expect(mainStories.slice(50)).toEqual(weeklyStories);
  });
});
