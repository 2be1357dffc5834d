import { expect, it } from "vitest";
import { rewriteBatch } from "./rewriteBatch";
import { createFakeModel, PASSING_REVIEW, softenText, type FakeModel } from "./test/fakeModel";

const ORIGINAL = "The blaze damaged 12 homes.";
const REWRITE = "The fire damaged 12 homes.";
const CORRUPTED = "The fire damaged 21 homes.";
const FAILING_REVIEW = '{"problems":[{"category":"actor","description":"The cause changed."}]}';

function runBatch(model: FakeModel, originals = [ORIGINAL], signal = new AbortController().signal) {
  return rewriteBatch({ model, mood: "Anxious", maxRetryCount: 2, signal }, "passage", originals);
}

function createModelWithReplies(...replies: (string | null)[]) {
  return createFakeModel({ rewrite: () => replies.shift() ?? null });
}

it("returns a rewrite after one rewrite call and one review", async () => {
  const model = createFakeModel();
  expect(await runBatch(model)).toEqual([REWRITE]);
  expect([model.rewriteInputs.length, model.reviewRequests.length]).toEqual([1, 1]);
});

it("names the rule violations in the retry", async () => {
  const model = createModelWithReplies(CORRUPTED, REWRITE);
  expect(await runBatch(model)).toEqual([REWRITE]);
  expect(model.rewriteInputs[1]?.problems).toContainEqual(expect.stringMatching(/^number.*12/));
});

it("names the review's problems in the retry", async () => {
  const reviews = [FAILING_REVIEW, PASSING_REVIEW];
  const model = createFakeModel({ review: () => reviews.shift() ?? null });
  expect(await runBatch(model)).toEqual([REWRITE]);
  expect(model.rewriteInputs[1]?.problems).toEqual(["actor: The cause changed."]);
});

it("accepts a rewrite on the second retry", async () => {
  expect(await runBatch(createModelWithReplies(CORRUPTED, CORRUPTED, REWRITE))).toEqual([REWRITE]);
});

it("makes no third retry", async () => {
  const model = createModelWithReplies(CORRUPTED, CORRUPTED, CORRUPTED, REWRITE);
  expect(await runBatch(model)).toBeNull();
  expect(model.rewriteInputs).toHaveLength(3);
});

it("does not review a rewrite that the rules reject", async () => {
  const model = createFakeModel({ rewrite: () => CORRUPTED });
  await runBatch(model);
  expect(model.reviewRequests).toEqual([]);
});

it("does not review an unchanged passage", async () => {
  const model = createFakeModel({ rewrite: ({ text }) => text });
  expect(await runBatch(model)).toEqual([ORIGINAL]);
  expect(model.reviewRequests).toEqual([]);
});

it.each([FAILING_REVIEW, "unreadable"])("returns null when every review is %j", async (review) => {
  expect(await runBatch(createFakeModel({ review: () => review }))).toBeNull();
});

it.each([null, " ", "I cannot do that.", `A gentler telling follows.\n\n${REWRITE}`])(
  "retries after the reply %j",
  async (reply) => {
    expect(await runBatch(createModelWithReplies(reply, REWRITE))).toEqual([REWRITE]);
  },
);

it("aligns the paragraphs of a batch", async () => {
  const originals = [ORIGINAL, "The blaze closed 3 roads."];
  expect(await runBatch(createFakeModel(), originals)).toEqual(originals.map(softenText));
});

it("rejects a batch in which a fact moved to another paragraph", async () => {
  const model = createFakeModel({ rewrite: () => `The fire closed 3 roads.\n\n${REWRITE}` });
  expect(await runBatch(model, [ORIGINAL, "The blaze closed 3 roads."])).toBeNull();
});

it("makes no call once the signal has aborted", async () => {
  const model = createFakeModel();
  await expect(runBatch(model, [ORIGINAL], AbortSignal.abort())).rejects.toThrow();
  expect(model.rewriteInputs).toEqual([]);
});
