import { randomInt } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { generateCode } from "./signInCodes";

vi.mock("node:crypto");

describe("generateCode", () => {
  it("draws from all 1,000,000 codes with the cryptographic generator", () => {
    generateCode();
    expect(randomInt).toHaveBeenLastCalledWith(1_000_000);
  });

  it("keeps leading zeros", () => {
    vi.mocked(randomInt).mockImplementationOnce(() => 42);
    expect(generateCode()).toBe("000042");
  });
});
