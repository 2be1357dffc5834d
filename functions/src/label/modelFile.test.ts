import { describe, expect, it } from "vitest";
import { extractFeatures } from "./extractFeatures";
import { decodeModel, encodeTermScores } from "./modelFile";
import modelFile from "./weights/labelModel.json";

describe("the model file", () => {
  it("decodes each encoded score under its own name", () => {
    const scores = {
      newsValence: -1,
      newsDistress: 1,
      opinionValence: -64 / 127,
      normValence: 32 / 127,
      lightTopic: 0,
      valenceWeight: -1 / 127,
      distressWeight: 2 / 127,
    };
    const file = { ...modelFile, ...encodeTermScores(new Map([["storm", scores]])) };
    expect(decodeModel(file).vocabulary.getScores("storm")).toEqual(scores);
  });

  it.each(["valence", "distress"] as const)("has one %s weight per feature", (output) => {
    expect(modelFile[output].featureWeights).toHaveLength(extractFeatures([]).length);
  });

  it("is smaller than 1.5 MB", () => {
    expect(JSON.stringify(modelFile).length).toBeLessThan(1_500_000);
  });
});
