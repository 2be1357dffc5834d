import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import type { Name } from "../analysis/extractNames";
import { isCapitalized } from "../analysis/tokenize";
import { COORDINATORS, SYMMETRIC_VERBS } from "../vocabulary/grammar";
import { toFindings, type Finding } from "./rule";

/** "Vietnam has accused Beijing" and "Beijing was accused by Vietnam" are the same relation. */
interface Relation {
  agent: string;
  verb: string;
  patient: string;
  text: string;
}

const MAX_WORD_COUNT_BETWEEN_NAMES = 5;
/** Lets the relation skip a name, as in "Trump asked Ukraine President Zelenskiy". */
const MAX_NAME_DISTANCE = 2;

function readRelation(text: AnalyzedText, first: Name, second: Name): Relation[] {
  if (second.startIndex - first.endIndex > MAX_WORD_COUNT_BETWEEN_NAMES) return [];
  const [firstWord, secondWord] = [first, second].map((name) => text.tokens[name.endIndex - 1]);
  if (!firstWord || firstWord.clauseIndex !== secondWord?.clauseIndex) return [];
  const between = text.tokens.slice(first.endIndex, second.startIndex);
  const verb = between.find((token) => token.isContentWord && !isCapitalized(token));
  const isPossessive = /['’]/.test(between[0]?.gap ?? "");
  const isSymmetric = between.some(({ key }) => COORDINATORS.has(key) || SYMMETRIC_VERBS.has(key));
  if (!verb || isPossessive || isSymmetric) return [];
  const isPassive = text.tokens[verb.index + 1]?.key === "by";
  const [agent, patient] = isPassive ? [secondWord, firstWord] : [firstWord, secondWord];
  const range = { startIndex: first.startIndex, endIndex: second.endIndex };
  return [
    { agent: agent.key, verb: verb.stem, patient: patient.key, text: getSourceText(text, range) },
  ];
}

function findRelations(text: AnalyzedText): Relation[] {
  return text.names.flatMap((first, index) =>
    text.names
      .slice(index + 1, index + 1 + MAX_NAME_DISTANCE)
      .flatMap((second) => readRelation(text, first, second)),
  );
}

/** Who did what to whom is not reversed: "Iran accused Iraq" is not "Iraq accused Iran". */
export function checkRoles(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const known = new Set(
    findRelations(original).map(({ agent, verb, patient }) => `${agent} ${verb} ${patient}`),
  );
  const reversed = findRelations(rewrite).filter(
    ({ agent, verb, patient }) =>
      known.has(`${patient} ${verb} ${agent}`) && !known.has(`${agent} ${verb} ${patient}`),
  );
  return toFindings(
    "changed",
    reversed.map((relation) => relation.text),
  );
}
