import {
  AMBIGUOUS_BOUNDS,
  BOUNDS_AFTER,
  BOUNDS_BEFORE,
  BOUND_FILLERS,
  CLOCK_UNITS,
  COUNTED_WORDS,
  CURRENCIES,
  DURATION_UNITS,
  MEASUREMENT_UNITS,
  RANKED_NOUNS,
  RATE_WORDS,
  SCALES,
  SCALE_LETTERS,
  type Bound,
} from "../vocabulary/numbers";
import { parseNumber, type ParsedNumber } from "./parseNumber";
import { findPhrases, indexPhrases, matchPhrase, type PhraseMatch } from "./phrases";
import { isAttached, type TokenizedText, type Token, type TokenRange } from "./tokenize";

/** A number with its currency, scale and unit. The range excludes the bound. */
export interface Quantity extends TokenRange {
  /** Equal for equal amounts, however written: "twelve" and "12", "3bn" and "3 billion". */
  key: string;
  number: ParsedNumber;
  scale: number;
  unit?: string;
  /** The period in "$9.99 a month". */
  ratePeriod?: string;
  bound?: PhraseMatch<Bound> & {
    /** True when the words may be a plain preposition, as in "over three days". */
    isAmbiguous: boolean;
  };
  /** True for words such as "one", "first" and "both", which often state no count. */
  isOptional: boolean;
}

const CURRENCY_INDEX = indexPhrases(Object.entries(CURRENCIES));
const DURATION_INDEX = indexPhrases(Object.entries(DURATION_UNITS));
const UNIT_INDEX = indexPhrases(
  Object.entries({ ...CURRENCIES, ...DURATION_UNITS, ...CLOCK_UNITS, ...MEASUREMENT_UNITS }),
);
const BOUND_BEFORE_INDEX = indexPhrases(BOUNDS_BEFORE);
const BOUND_AFTER_INDEX = indexPhrases(BOUNDS_AFTER);
const MAX_SCALE_WORD_COUNT = 2;
/** From this amount, "over" means "more than" and rarely "across". */
const MIN_ROUNDED_AMOUNT = 20;

export function isDuration({ unit }: Quantity): boolean {
  return unit !== undefined && unit in DURATION_UNITS;
}

export function isYear({ number, unit, scale }: Quantity, tokens: readonly Token[]): boolean {
  const text = tokens[number.endIndex - 1]?.text ?? "";
  return unit === undefined && scale === 1 && /^(?:1[5-9]|20)\d\d$/.test(text);
}

function readScale(
  tokens: readonly Token[],
  startIndex: number,
): { scale: number; endIndex: number } {
  let scale = 1;
  let endIndex = startIndex;
  for (const token of tokens.slice(startIndex, startIndex + MAX_SCALE_WORD_COUNT)) {
    const factor =
      SCALES.get(token.key) ?? (token.gap === "" ? SCALE_LETTERS.get(token.key) : undefined);
    if (factor === undefined || !isAttached(token)) break;
    scale *= factor;
    endIndex++;
  }
  return { scale, endIndex };
}

function readCurrencyPrefix(tokens: readonly Token[], token: Token): string | undefined {
  const previous = tokens[token.index - 1];
  // A longer word, as in "the euro 20 years ago", is not a prefix.
  if (!previous || previous.key.length > 3 || token.gap.length > 2) return undefined;
  const symbol = /\p{Sc}/u.test(previous.key) ? previous.key : undefined;
  return matchPhrase(tokens, previous.index, CURRENCY_INDEX)?.label ?? symbol;
}

function readRatePeriod(tokens: readonly Token[], index: number): string | undefined {
  const token = tokens[index];
  if (!isAttached(token)) return undefined;
  if (token.key.endsWith("ly") || token.gap === "/") {
    return matchPhrase(tokens, index, DURATION_INDEX)?.label;
  }
  if (!RATE_WORDS.has(token.key)) return undefined;
  return matchPhrase(tokens, index + 1, DURATION_INDEX)?.label;
}

function isOptionalNumber({ form, value }: ParsedNumber, nextKey: string): boolean {
  if (form === "ordinal") return value <= 2 && !RANKED_NOUNS.has(nextKey);
  if (form === "cardinal") return value <= 1 && !COUNTED_WORDS.has(nextKey);
  const isHalfOf = value === 0.5 && nextKey === "of";
  return form === "implied" && !isHalfOf;
}

function getKey({ value, literal }: ParsedNumber, scale: number): string {
  if (Number.isNaN(value)) return literal.replace(/:00$/, "");
  if (Number.isSafeInteger(value)) return String(value * scale);
  // Rounding removes the floating-point error of products such as 1.1 * 1e6.
  return String(Number((value * scale).toPrecision(15)));
}

function readQuantity(tokens: readonly Token[], token: Token): Quantity | undefined {
  const number = parseNumber(tokens, token);
  if (!number) return undefined;
  const currency = readCurrencyPrefix(tokens, token);
  const { scale, endIndex: unitIndex } = readScale(tokens, number.endIndex);
  const canHaveUnit = !currency && number.form !== "ordinal" && isAttached(tokens[unitIndex]);
  const unit = canHaveUnit ? matchPhrase(tokens, unitIndex, UNIT_INDEX) : undefined;
  const endIndex = unit?.endIndex ?? unitIndex;
  return {
    key: getKey(number, scale),
    number,
    scale,
    unit: currency ?? unit?.label,
    ratePeriod: readRatePeriod(tokens, endIndex),
    isOptional: scale === 1 && isOptionalNumber(number, tokens[endIndex]?.key ?? ""),
    startIndex: token.index - (currency ? 1 : 0),
    endIndex,
  };
}

/** Gives the lower end of "5 to 10 million tonnes" the scale and unit of the upper end. */
function completeRange(tokens: readonly Token[], lower: Quantity, upper?: Quantity): Quantity {
  const link = tokens[lower.endIndex];
  if (!upper || !link || lower.scale !== 1 || !(lower.number.value < upper.number.value)) {
    return lower;
  }
  const isBetween = link.key === "and" && tokens[lower.startIndex - 1]?.key === "between";
  const isRange =
    upper.startIndex === lower.endIndex
      ? /^[-–]$/.test(link.gap)
      : upper.startIndex === lower.endIndex + 1 && (link.key === "to" || isBetween);
  if (!isRange) return lower;
  const { scale } = upper;
  return { ...lower, scale, key: getKey(lower.number, scale), unit: lower.unit ?? upper.unit };
}

function readBoundAfter(tokens: readonly Token[], index: number): PhraseMatch<Bound> | undefined {
  const bound = matchPhrase(tokens, index, BOUND_AFTER_INDEX);
  if (!bound || !tokens.slice(index, bound.endIndex).every(isAttached)) return undefined;
  // In "5 cars and over 20 vans", the bound belongs to the next number.
  const next = tokens[bound.endIndex];
  return isAttached(next) && parseNumber(tokens, next) ? undefined : bound;
}

function readBound(
  tokens: readonly Token[],
  quantity: Quantity,
  boundsByEndIndex: ReadonlyMap<number, PhraseMatch<Bound>>,
): Quantity["bound"] {
  // "Talks about one plan" has no bound, but "about twice" has.
  if (quantity.isOptional && quantity.number.form !== "implied") return undefined;
  let index = quantity.startIndex;
  while (!boundsByEndIndex.has(index) && BOUND_FILLERS.has(tokens[index - 1]?.key ?? "")) index--;
  const before = isAttached(tokens[index]) ? boundsByEndIndex.get(index) : undefined;
  const bound = before ?? readBoundAfter(tokens, quantity.endIndex);
  if (!bound) return undefined;
  // "The run-up to 2020" ends a compound with the first word of a bound.
  if (before && tokens[before.startIndex]?.gap === "-") return undefined;
  const followsFiller = before !== undefined && index < quantity.startIndex;
  const isSingleWord = bound.endIndex - bound.startIndex === 1;
  const word = tokens[bound.startIndex]?.key ?? "";
  const isOverLargeAmount =
    word === "over" && Number(quantity.key) >= MIN_ROUNDED_AMOUNT && !isDuration(quantity);
  const isPreposition = AMBIGUOUS_BOUNDS.has(word) && !isOverLargeAmount;
  // "More than two-bedroom flats" compares things, not numbers.
  const isModifier =
    tokens[quantity.endIndex]?.gap === "-" && tokens[quantity.endIndex]?.isContentWord === true;
  return {
    ...bound,
    isAmbiguous:
      isYear(quantity, tokens) || isModifier || (isSingleWord && (isPreposition || followsFiller)),
  };
}

export function extractQuantities(text: TokenizedText): Quantity[] {
  const { tokens } = text;
  const quantities: Quantity[] = [];
  let nextIndex = 0;
  for (const token of tokens) {
    const quantity = token.index >= nextIndex ? readQuantity(tokens, token) : undefined;
    if (!quantity) continue;
    quantities.push(quantity);
    nextIndex = quantity.endIndex;
  }
  const boundsByEndIndex = new Map(
    findPhrases(text, BOUND_BEFORE_INDEX).map((bound) => [bound.endIndex, bound]),
  );
  return quantities.map((quantity, index) => {
    quantity.bound = readBound(tokens, quantity, boundsByEndIndex);
    return completeRange(tokens, quantity, quantities[index + 1]);
  });
}
