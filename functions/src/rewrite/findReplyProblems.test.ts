import { describe, expect, it } from "vitest";
import { findReplyProblems } from "./findReplyProblems";

const ORIGINAL = "The blaze tore through the empty building overnight.";
const REWRITE = "The fire spread through the empty building overnight.";

it("accepts a plain rewording", () => {
  expect(findReplyProblems(ORIGINAL, REWRITE, "Anxious")).toEqual([]);
});

describe("a passage without facts", () => {
  it.each([
    "I can't help with that.",
    "I’m unable to change this text.",
    "Sorry, that is not possible.",
    "As an AI, changing news is not allowed.",
    "This request cannot be completed.",
    "Unable to comply.",
    "Please provide the text.",
    "This content violates the usage policy.",
    `Sure! ${REWRITE}`,
    `Here's the story: ${REWRITE}`,
    `Rewritten: ${REWRITE}`,
    `Calmer version: ${REWRITE}`,
    `Headline: ${REWRITE}`,
    `${REWRITE} (Note: details kept.)`,
    `${REWRITE} Hope this helps!`,
  ])("is not replaced by %j", (reply) => {
    expect(findReplyProblems(ORIGINAL, reply, "Anxious")).toEqual([
      "The reply contained a refusal, an introduction or a note.",
    ]);
  });

  it.each([
    `**${REWRITE}**`,
    `# ${REWRITE}`,
    `{"text":"${REWRITE}"}`,
    `<p>${REWRITE}</p>`,
    `"${REWRITE}"`,
  ])("is not replaced by the markup %j", (reply) => {
    expect(findReplyProblems(ORIGINAL, reply, "Low")).toEqual(["The reply was not plain text."]);
  });
});

it("accepts an apology that the original reports", () => {
  const original = '"I am sorry, I cannot comment," the furious owner said.';
  expect(findReplyProblems(original, original.replace("furious", "angry"), "Low")).toEqual([]);
});

it("accepts a quotation that moves to the start", () => {
  const original = 'The owner said "the roof is gone".';
  expect(findReplyProblems(original, '"The roof is gone," the owner said.', "Low")).toEqual([]);
});

it("rejects a refusal of a passage that itself contains the word I", () => {
  const original = 'The owner said: "I saw smoke."';
  expect(findReplyProblems(original, `I decline. ${original}`, "Low")).toEqual([
    "The reply contained a refusal, an introduction or a note.",
  ]);
});

it("rejects padding", () => {
  expect(findReplyProblems(ORIGINAL, `${REWRITE} `.repeat(3), "Low")).toEqual([
    "The reply was much longer than the text.",
  ]);
});

it("rejects a summary", () => {
  expect(findReplyProblems(`${ORIGINAL} `.repeat(5), REWRITE, "Tired")).toEqual([
    "The reply was much shorter than the text.",
  ]);
});

describe("a custom mood", () => {
  it.each([
    ["scattered", `Feeling SCATTERED? ${REWRITE}`],
    ["worried about the custody hearing", `Before the custody hearing: ${REWRITE}`],
    ["😩", `${REWRITE} 😩`],
  ])("%j is detected in the reply %j", (mood, reply) => {
    expect(findReplyProblems(ORIGINAL, reply, mood)).toEqual(["The reply repeated the mood."]);
  });

  it.each(["empty", "read", "under the weather", "???"])(
    "%j is not mistaken for the article's own words",
    (mood) => {
      expect(findReplyProblems(ORIGINAL, REWRITE, mood)).toEqual([]);
    },
  );
});
