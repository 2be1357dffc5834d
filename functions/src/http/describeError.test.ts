import { describe, expect, it } from "vitest";
import { describeError } from "./describeError";

describe("describeError", () => {
  it("keeps the name, the code and the stack frames", () => {
    const description = describeError(
      Object.assign(new TypeError("failed"), { code: "ETIMEDOUT" }),
    );
    expect(description).toMatchObject({ errorName: "TypeError", errorCode: "ETIMEDOUT" });
    expect(description.stackFrames?.[0]).toContain("describeError.test.ts");
  });

  it.each([
    ["the message", new Error("private text")],
    ["a message line that resembles a stack frame", new Error("lonely\n    at private text")],
    ["other properties", Object.assign(new Error(), { config: { data: "private text" } })],
    ["the cause", new Error("failed", { cause: new Error("private text") })],
    ["a thrown string", "private text"],
  ])("omits %s", (_description, error) => {
    expect(JSON.stringify(describeError(error))).not.toContain("private text");
  });
});
