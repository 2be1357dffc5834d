import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import type { Name } from "../analysis/extractNames";
import { isAttached, type Token } from "../analysis/tokenize";
import { WEEKDAYS } from "../vocabulary/dates";
import { DETERMINERS, IRREGULAR_FORMS, SYMMETRIC_VERBS } from "../vocabulary/grammar";
import { toFindings, type Finding } from "./rule";

/** Iraq is the patient of "accuse" in "accused Iraq" and the agent in "accused by Iraq". */
interface Role {
  /** The last word of the name and the stem of the verb. */
  key: string;
  isAgent: boolean;
  text: string;
}

const PERFECT_AUXILIARY = /^ha(?:s|ve|d)$/;
/** The longest run of titles and names before a name: "asked Ukraine President Zelenskiy". */
const MAX_MODIFIER_COUNT = 4;

function isPastVerb(token: Token | undefined): token is Token {
  if (!token?.isContentWord || token.isCapitalized || SYMMETRIC_VERBS.has(token.key)) return false;
  return token.key.endsWith("ed") || IRREGULAR_FORMS.has(token.key);
}

function createRole(text: AnalyzedText, name: Name, verb: Token, isAgent: boolean): Role {
  const startIndex = Math.min(name.startIndex, verb.index);
  const endIndex = Math.max(name.endIndex, verb.index + 1);
  const key = `${text.tokens[name.endIndex - 1]?.key} ${verb.stem}`;
  return { key, isAgent, text: getSourceText(text, { startIndex, endIndex }) };
}

/** Reads the subject of a verb with an object. "Stadia launched" alone shows no agent. */
function readRoleBeforeVerb(text: AnalyzedText, name: Name): Role[] {
  const { tokens } = text;
  const next = tokens[name.endIndex];
  const verb = PERFECT_AUXILIARY.test(next?.key ?? "") ? tokens[name.endIndex + 1] : next;
  if (!isAttached(next) || !isPastVerb(verb)) return [];
  const object = tokens[verb.index + 1];
  const hasObject = isAttached(object) && (object.isCapitalized || DETERMINERS.has(object.key));
  return hasObject && !(object.key in WEEKDAYS) ? [createRole(text, name, verb, true)] : [];
}

function readRoleAfterVerb(text: AnalyzedText, name: Name): Role[] {
  const { tokens } = text;
  const next = tokens[name.endIndex];
  // In "accused Iraq's army" and "accused Iraqi troops" the name is only a modifier.
  if (/^['’]/.test(next?.gap ?? "") || (isAttached(next) && next.isContentWord)) return [];
  const preceding = tokens.slice(
    Math.max(0, name.startIndex - MAX_MODIFIER_COUNT),
    name.startIndex,
  );
  const word = preceding.reverse().find((token) => !token.isCapitalized && token.key !== "the");
  if (!word || word.clauseIndex !== tokens[name.startIndex]?.clauseIndex) return [];
  const isAgent = word.key === "by";
  const verb = isAgent ? tokens[word.index - 1] : word;
  return isPastVerb(verb) ? [createRole(text, name, verb, isAgent)] : [];
}

function findRoles(text: AnalyzedText): Role[] {
  const roles: Role[] = [];
  for (const name of text.names) {
    roles.push(...readRoleBeforeVerb(text, name), ...readRoleAfterVerb(text, name));
  }
  return roles;
}

/** Who did what to whom is not reversed: "Iran accused Iraq" is not "Iraq accused Iran". */
export function checkRoles(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const known = new Set(findRoles(original).map(({ key, isAgent }) => `${key} ${isAgent}`));
  const reversed = findRoles(rewrite).filter(
    ({ key, isAgent }) => known.has(`${key} ${!isAgent}`) && !known.has(`${key} ${isAgent}`),
  );
  return toFindings(
    "changed",
    reversed.map((role) => role.text),
  );
}
