import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import type { Token } from "../analysis/tokenize";
import { toFindings, type Finding } from "./rule";

const SUBJECT_PRONOUN = /^(?:he|she|they|it)$/;
const MAX_SUBJECT_LENGTH = 5;
const PREDICATE_LENGTH = 3;

function getPredicate(sentence: readonly Token[], subjectLength: number): string {
  const words = sentence.slice(subjectLength, subjectLength + PREDICATE_LENGTH);
  return words.length === PREDICATE_LENGTH ? words.map((word) => word.key).join(" ") : "";
}

/** The opening subject does not shrink to a pronoun: "Smugglers were held" to "They were held". */
export function checkSubjects(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  // A later pronoun may refer to a synonym of the subject, so only the first sentence is checked.
  const [opening = []] = rewrite.sentences;
  const predicate = getPredicate(opening, 1);
  if (!SUBJECT_PRONOUN.test(opening[0]?.key ?? "") || predicate === "") return [];
  const [sentence = []] = original.sentences;
  const lastWord = sentence
    .slice(0, MAX_SUBJECT_LENGTH)
    .find(({ index }) => getPredicate(sentence, index + 1) === predicate);
  if (!lastWord?.isContentWord || rewrite.tokensByStem.has(lastWord.stem)) return [];
  const subject = getSourceText(original, { startIndex: 0, endIndex: lastWord.index + 1 });
  return toFindings("missing", [subject]);
}
