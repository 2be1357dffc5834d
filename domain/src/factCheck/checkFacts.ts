import type { Fact, FactCheckResult } from "./types";

export function extractFacts(text: string): Fact[] {
  const numbers = new Set(text.match(/\d+(?:[.,]\d+)*/g));
  const names = new Set(text.match(/(?<=[a-z,] )\p{Lu}\p{L}+/gu));
  return [
    ...[...numbers].map((number): Fact => ({ kind: "number", text: number })),
    ...[...names].map((name): Fact => ({ kind: "name", text: name })),
  ];
}

export function checkFacts(original: string, rewrite: string): FactCheckResult {
  const facts = extractFacts(original);
  const violations = facts
    .filter((fact) => !rewrite.includes(fact.text))
    .map((fact) => ({ rule: fact.kind, change: "missing" as const, text: fact.text }));
  return { isPreserved: violations.length === 0, violations, facts };
}
