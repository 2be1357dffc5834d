import { countWords, type MoodPreset } from "@softspoken/domain";
import { capitalizeText, uncapitalizeText } from "./grammar";
import { hasMaskedQuotation } from "./maskQuotations";
import clauseLinks from "./vocabulary/clauseLinks.json";
import { createPattern, selectReplacements } from "./vocabularyLookup";

const MIN_CLAUSE_WORD_COUNT = 4;
const FINITE_VERB = createPattern("{finiteVerb}");
const CLAUSE_START = createPattern(
  "^(?:{pronoun} |(?!{finiteVerb}|{preposition}|\\w+(?:ing|ly) |(?:then|also|still|later|now|so|yet) )" +
    "(?:(?!to |who |which |that )[^\\s,]+ ){1,5}{finiteVerb})",
);
/** Splitting after these words would turn a reported or conditional clause into an assertion. */
const SCOPE_WORD = createPattern("{reportingWord}|{subordinator}");
const TRAILING_ATTRIBUTION = createPattern(", [^,]*{reportingWord}");
const LIST_END = /, (?:[^\s,]+ ){0,2}[^\s,]+$|;/;
/** A statement whose first word is certainly not a name, so that it can be lowercased. */
const STATEMENT = "((?:The|An?|It|They|There|About|Some|Most|At least) [^,;]+)";
const SOURCE_SAID_AT_END = new RegExp(`^${STATEMENT}, ((?:the )?(?:[a-z]+ ){1,3})said\\.$`);
const ACCORDING_TO_AT_END = new RegExp(`^${STATEMENT}, according to ([^,;]{1,60})\\.$`);
const ACCORDING_TO_AT_START = /^According to ([^,;]+), (?!who|which|an? )([^,;]+)\.$/;

function areIndependentClauses(firstClause: string, secondClause: string): boolean {
  return (
    Math.min(countWords(firstClause), countWords(secondClause)) >= MIN_CLAUSE_WORD_COUNT &&
    FINITE_VERB.test(firstClause) &&
    CLAUSE_START.test(secondClause) &&
    !SCOPE_WORD.test(firstClause) &&
    !LIST_END.test(firstClause) &&
    !secondClause.includes(";") &&
    !TRAILING_ATTRIBUTION.test(secondClause)
  );
}

/** Splits or rejoins two independent clauses with the link that `preset` prefers. */
function relinkClauses(sentence: string, preset: MoodPreset): string {
  for (const [link, replacement] of selectReplacements(clauseLinks, preset)) {
    const linkIndex = sentence.indexOf(`${link} `);
    if (linkIndex === -1) continue;
    const firstClause = sentence.slice(0, linkIndex);
    const secondClause = sentence.slice(linkIndex + link.length + 1);
    if (!areIndependentClauses(firstClause, secondClause)) continue;
    // News style does not begin a sentence with a numeral.
    if (replacement === "." && /^\d/.test(secondClause)) continue;
    const continuation = replacement === "." ? capitalizeText(secondClause) : secondClause;
    return `${firstClause}${replacement} ${continuation}`;
  }
  return sentence;
}

/** Names the source before the statement, which reads as less abrupt. */
function moveSourceToStart(sentence: string): string {
  return sentence
    .replace(
      SOURCE_SAID_AT_END,
      (_sentence, statement: string, source: string) =>
        `${capitalizeText(source)}said that ${uncapitalizeText(statement)}.`,
    )
    .replace(
      ACCORDING_TO_AT_END,
      (_sentence, statement: string, source: string) =>
        `According to ${source}, ${uncapitalizeText(statement)}.`,
    );
}

/** Leads with the statement, as a wire report does. */
function moveSourceToEnd(sentence: string): string {
  return sentence.replace(
    ACCORDING_TO_AT_START,
    (_sentence, source: string, statement: string) =>
      `${capitalizeText(statement)}, according to ${source}.`,
  );
}

export function restructureSentence(sentence: string, preset: MoodPreset): string {
  if (hasMaskedQuotation(sentence)) return sentence;
  const moveSource = preset === "anxious" || preset === "low" ? moveSourceToStart : moveSourceToEnd;
  return relinkClauses(moveSource(sentence), preset);
}
