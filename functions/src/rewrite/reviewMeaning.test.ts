import { expect, it } from "vitest";
import { reviewMeaning } from "./reviewMeaning";
import { createFakeModel, PASSING_REVIEW } from "./test/fakeModel";

const ORIGINAL = "The storm killed 40 people.";
const REWRITE = "The storm affected 40 people.";
const { signal } = new AbortController();

function reviewWithReply(reply: string | null) {
  return reviewMeaning(createFakeModel({ review: () => reply }), ORIGINAL, REWRITE, signal);
}

it("shows the model only the two texts, as data", async () => {
  const model = createFakeModel();
  await reviewMeaning(model, ORIGINAL, REWRITE, signal);
  const [request] = model.reviewRequests;
  expect(request?.userPrompt).toBe(JSON.stringify({ original: ORIGINAL, rewrite: REWRITE }));
  expect(request?.systemPrompt).not.toContain("storm");
});

it.each([
  "actor",
  "outcome",
  "certainty",
  "attribution",
  "direction",
  "negation",
  "safety",
  "addition",
])("fails a rewrite with a problem of the category %s", async (category) => {
  const reply = JSON.stringify({ problems: [{ category, description: "It differs." }] });
  expect(await reviewWithReply(reply)).toEqual({
    isPreserved: false,
    problems: [`${category}: It differs.`],
  });
});

it.each([PASSING_REVIEW, `\`\`\`json\n${PASSING_REVIEW}\n\`\`\``])(
  "passes a rewrite when the reply is %j",
  async (reply) => {
    expect(await reviewWithReply(reply)).toEqual({ isPreserved: true, problems: [] });
  },
);

it.each([
  null,
  "Looks fine.",
  "{}",
  "[]",
  '{"problems":null}',
  '{"problems":[',
  '{"problems":[],"verdict":"changed"}',
  `The deaths were dropped. ${PASSING_REVIEW}`,
])("fails a rewrite when the reply is the unreadable %j", async (reply) => {
  expect(await reviewWithReply(reply)).toEqual({
    isPreserved: false,
    problems: ["The review of meaning was unreadable."],
  });
});
