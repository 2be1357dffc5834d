export interface Fact {
  kind: "number" | "name" | "date" | "quote";
  /** The fact as the original writes it, such as "4,200 homes". */
  text: string;
}

export interface Violation {
  /** The name of the rule that failed, such as "numbers". */
  rule: string;
  change: "missing" | "added" | "changed";
  /** The words that the violation concerns. */
  text: string;
}

export interface FactCheckResult {
  isPreserved: boolean;
  violations: Violation[];
  /** The distinct facts of the original. */
  facts: Fact[];
}
