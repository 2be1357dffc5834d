import { countWords, REGIONS, SECTION_IDS, type ArticleSection } from "@softspoken/domain";
import { differenceInHours } from "date-fns";
import { expect, test } from "vitest";
import { listChannels } from "./publishers";
import { loadStories, type Story } from "./stories";

const NOW = new Date(2027, 2, 10, 12);

function loadSectionStories(section: ArticleSection): Story[] {
  const region = section === "local" ? REGIONS[0] : undefined;
  return listChannels(section, region).flatMap((channel) => loadStories(channel, NOW));
}

const sections = [...SECTION_IDS, "local"] as const;
const stories = sections.flatMap(loadSectionStories);
const wordCounts = stories.map(({ paragraphs }) => countWords(paragraphs.join(" ")));

test.each(sections)("%s has at least 5 stories", (section) => {
  expect(loadSectionStories(section).length).toBeGreaterThanOrEqual(5);
});

test("every story has 150 to 700 words", () => {
  expect(wordCounts.filter((wordCount) => wordCount < 150 || wordCount > 700)).toEqual([]);
});

test("several stories exceed 450 words", () => {
  expect(wordCounts.filter((wordCount) => wordCount > 450).length).toBeGreaterThanOrEqual(4);
});

test("every story is less than two days old", () => {
  expect(stories.filter(({ publishedAt }) => differenceInHours(NOW, publishedAt) >= 48)).toEqual(
    [],
  );
});

test("no template token remains", () => {
  expect(stories.filter((story) => JSON.stringify(story).includes("{{"))).toEqual([]);
});

test("dates in the text are relative to the publication time", () => {
  const story = stories.find(({ slug }) => slug === "bank-holds-rate");
  expect(story?.summary).toContain("will meet again on 21 April");
});
