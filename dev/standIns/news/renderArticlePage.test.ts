import { expect, test } from "vitest";
import { listChannels } from "./publishers";
import { renderArticlePage } from "./renderArticlePage";

test("markup in a story stays text", () => {
  const text = "</script><b>R&D</b>";
  const story = {
    slug: "markup",
    title: text,
    summary: text,
    author: text,
    publishedAt: new Date(0),
    paragraphs: [text],
  };
  const pages = listChannels("technology").map((channel) => renderArticlePage(story, channel));
  expect(pages.join("")).not.toContain("<b>");
});
