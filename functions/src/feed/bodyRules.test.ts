import { expect, test } from "vitest";
import { isUsableBody, removeBoilerplateParagraphs } from "./bodyRules";
import { BODY_TEXT, HEADLINE, SUMMARY } from "./test/sampleMarkup";

const STORY = { title: HEADLINE, summary: SUMMARY };

test.each([
  "To allow tracking of the birds, researchers fitted 30 tags.",
  "The child's name may not be published for legal reasons.",
  "UPDATED: Police now say that 12 people were hurt.",
  "Advertisement revenue fell by a third.",
  "More than 200 homes lost power.",
  "The regulator said that sites which use cookies must ask first.",
])("keeps the reporting %j", (paragraph) => {
  expect(removeBoilerplateParagraphs([paragraph])).toEqual([paragraph]);
});

test.each([
  "READ MORE: Ferry fares rise again",
  "Sign up for our morning newsletter.",
  "The post Bridge reopens appeared first on Courier.",
  "Updated: 9 September 2026, 10:07",
  ".share a { margin: 0; }",
])("removes the site's text %j", (paragraph) => {
  expect(removeBoilerplateParagraphs([paragraph])).toEqual([]);
});

test("accepts a body about the headline's subject", () => {
  expect(isUsableBody(BODY_TEXT, STORY)).toBe(true);
});

test("rejects a body about another subject", () => {
  expect(isUsableBody(BODY_TEXT, { title: "Orchestra finds lost symphony", summary: "" })).toBe(
    false,
  );
});

test("rejects a body that only repeats the summary", () => {
  expect(isUsableBody(BODY_TEXT, { title: HEADLINE, summary: BODY_TEXT })).toBe(false);
});

test("rejects a body too long to store whole", () => {
  expect(isUsableBody(BODY_TEXT.repeat(200), STORY)).toBe(false);
});
