import { expect, it } from "vitest";
import { createArticle } from "../../../test/fixtures";
import { selectTabArticles, type FeedQuery, type FeedSnapshot, type FeedTab } from "./feedSnapshot";

const snapshot: FeedSnapshot = {
  articles: [
    createArticle({ id: "world", section: "world" }),
    createArticle({ id: "food", section: "food" }),
    createArticle({ id: "local", section: "local", isLocal: true }),
  ],
  isStale: false,
  interests: ["world", "food"],
  regionCode: "GB-LDS",
  fetchedAt: "2027-01-11T09:00:00.000Z",
};

function selectIds(tab: FeedTab, change: Partial<FeedQuery> = {}) {
  return selectTabArticles(snapshot, tab, { ...snapshot, ...change }).map(({ id }) => id);
}

it("selects the interests' stories for For you", () => {
  expect(selectIds("forYou")).toEqual(["world", "food"]);
});

it("selects the region's stories for Local", () => {
  expect(selectIds("local")).toEqual(["local"]);
});

it("omits the cached stories of a removed interest", () => {
  expect(selectIds("forYou", { interests: ["food"] })).toEqual(["food"]);
});

it.each(["GB-LND", null])("omits cached local stories when the region becomes %s", (regionCode) => {
  expect(selectIds("local", { regionCode })).toEqual([]);
});
