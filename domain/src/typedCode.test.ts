import { expect, it } from "vitest";
import { parseTypedCode } from "./typedCode";

it.each([
  "481907",
  "481 907",
  "481-907",
  " 481907\n",
  "4 8 1 9 0 7",
  "４８１９０７",
  "٤٨١٩٠٧",
  "Your 6-digit code is 481907. It works for 10 minutes.",
])("reads the pasted text %j", (text) => {
  expect(parseTypedCode(text, "")).toBe("481907");
});

it("appends a typed digit", () => {
  expect(parseTypedCode("481", "48")).toBe("481");
});

it("removes a deleted digit", () => {
  expect(parseTypedCode("48190", "481907")).toBe("48190");
});

it("ignores a typed letter", () => {
  expect(parseTypedCode("481907x", "481907")).toBe("481907");
});

it("replaces earlier digits with a pasted code", () => {
  expect(parseTypedCode("12481 907", "12")).toBe("481907");
});

it("starts a new code when a digit follows a full one", () => {
  expect(parseTypedCode("4819075", "481907")).toBe("5");
});
