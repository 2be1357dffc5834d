import { parseHTML } from "linkedom";
import { describe, expect, it } from "vitest";
import { createCodeEmail } from "./codeEmail";

const email = createCodeEmail("ada@example.com", "048190");

describe("createCodeEmail", () => {
  it("names the code and the product in the subject", () => {
    expect(email.subject).toBe("048190 is your Softspoken code");
  });

  it("puts the code on a line of its own in the text part", () => {
    expect(email.text.split("\n")).toContain("048190");
  });

  it("puts only the digits in the HTML part's code element", () => {
    expect(parseHTML(email.html).document.querySelector(".code")?.innerHTML).toBe("048190");
  });

  it.each(["text", "html"] as const)("states the lifetime in the %s part", (part) => {
    expect(email[part]).toContain("10 minutes");
  });

  it("has no link or remote resource", () => {
    expect(email.html).not.toMatch(/href=|src=|url\(/);
  });
});
