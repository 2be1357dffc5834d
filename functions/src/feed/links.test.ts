import { describe, expect, test } from "vitest";
import { computeArticleId, normalizeLink, resolveLink } from "./links";

const LINK = "https://news.example/story";

describe("resolveLink", () => {
  test.each([
    ["/story", LINK],
    ["//news.example/story", LINK],
    [`  ${LINK}\n`, LINK],
  ])("resolves %j", (reference, expected) => {
    expect(resolveLink(reference, "https://news.example/rss/feed.xml")).toBe(expected);
  });

  test.each(["javascript:alert(1)", "file:///story", "https://a:b@news.example/", "http://", " "])(
    "refuses %j",
    (reference) => {
      expect(resolveLink(reference, LINK)).toBeNull();
    },
  );
});

describe("normalizeLink", () => {
  test.each(["?utm_source=a&UTM_Medium=b", "?at_medium=RSS#0", "?fbclid=1", "?source=rss-7"])(
    "removes %s",
    (suffix) => {
      expect(normalizeLink(LINK + suffix)).toBe(LINK);
    },
  );

  test.each(["?p=12", "?source=4711", "?q=a%20b&4711"])("keeps %s as written", (query) => {
    expect(normalizeLink(`${LINK}${query}&utm_source=feed`)).toBe(LINK + query);
  });
});

describe("computeArticleId", () => {
  test("is the same for every spelling of one address", () => {
    expect(computeArticleId("http://www.News.example/story/?b=2&a=1&utm_id=9#top")).toBe(
      computeArticleId(`${LINK}?a=1&b=2`),
    );
  });

  test("differs when an identifying parameter differs", () => {
    expect(computeArticleId(`${LINK}?id=1`)).not.toBe(computeArticleId(`${LINK}?id=2`));
  });
});
