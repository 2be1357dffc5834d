import { createHash, createHmac } from "node:crypto";

export function computeSha256(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

/** `parts` are JSON-encoded so that ["ab", "c"] and ["a", "bc"] give different digests. */
export function computeHmac(secret: string, parts: readonly string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex");
}
