import { checkFacts, MOOD_NAMES, REGIONS, SECTION_IDS } from "@softspoken/domain";
import { describe, expect, test } from "vitest";
import { listChannels } from "../../news/publishers";
import { loadStories } from "../../news/stories";
import { rewriteByRules } from "./rewriteByRules";

const CORPUS_TIMEOUT_MS = 60_000;
const NOW = new Date("2027-03-10T12:00:00Z");

const channels = [
  ...SECTION_IDS.flatMap((section) => listChannels(section)),
  ...listChannels("local", REGIONS[0]),
];
const stories = channels.flatMap((channel) => loadStories(channel, NOW));
const tabloidTitles = channels
  .filter(({ publisher }) => publisher.id === "daily-klaxon")
  .flatMap((channel) => loadStories(channel, NOW))
  .map(({ title }) => title);

describe.each(Object.values(MOOD_NAMES))("%s", (mood) => {
  test("every rewrite passes the fact check", { timeout: CORPUS_TIMEOUT_MS }, () => {
    const violations = stories.flatMap(({ title, summary, paragraphs }) => [
      ...checkFacts(title, rewriteByRules(title, mood, "headline")).violations,
      ...[summary, ...paragraphs].flatMap(
        (text) => checkFacts(text, rewriteByRules(text, mood, "passage")).violations,
      ),
    ]);
    expect(violations).toEqual([]);
  });

  test("every tabloid headline changes", () => {
    const unchangedTitles = tabloidTitles.filter(
      (title) => rewriteByRules(title, mood, "headline") === title,
    );
    expect(unchangedTitles).toEqual([]);
  });
});
