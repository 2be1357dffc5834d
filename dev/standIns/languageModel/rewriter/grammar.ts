import { countWords } from "@softspoken/domain";
import irregularVerbData from "./vocabulary/irregularVerbs.json";

export const VERB_FORMS = ["base", "thirdPerson", "gerund", "past", "participle"] as const;
export type VerbForm = (typeof VERB_FORMS)[number];

/** Maps a base form to its gerund, past and participle. */
const IRREGULAR_VERBS: Record<string, string[] | undefined> = irregularVerbData;
const DOUBLES_FINAL_CONSONANT = /^[^aeiou]+[aeiou][bgmnpt]$/;

export function inflectVerb(base: string, form: VerbForm): string {
  const stem = DOUBLES_FINAL_CONSONANT.test(base) ? base + base.slice(-1) : base.replace(/e$/, "");
  const regularPast = `${stem.replace(/(?<![aeiou])y$/, "i")}ed`;
  const [gerund = `${stem}ing`, past = regularPast, participle = past] =
    IRREGULAR_VERBS[base] ?? [];
  const thirdPerson = `${base.replace(/(?<![aeiou])y$/, "ie").replace(/(s|sh|ch|x|o)$/, "$1e")}s`;
  return { base, thirdPerson, gerund, past, participle }[form];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Reports whether `text` has four or more words, and only short ones start in lowercase. */
export function isTitleCase(text: string): boolean {
  return countWords(text) >= 4 && !/(?:^| )[a-z]{4,}/.test(text);
}

export function isSentenceStart(precedingText: string): boolean {
  return /(?:^|[.!?\uFFFC]\s)\s*$/.test(precedingText);
}

const VOWEL_SOUND =
  /^[£$€]?(?:(?!uni|us[eu]|eu|one\b|once)[aeiou]|hour|honest|hono|heir|8|1[18](?!\d))/i;

/** Joins the text before an edit to the text from the edit on, and corrects "a" or "an" there. */
export function joinWithArticleAgreement(precedingText: string, followingText: string): string {
  const suffix = VOWEL_SOUND.test(followingText) ? "n " : " ";
  return precedingText.replace(/(?<=(?:^|[.!?] )A|(?:^|[\s(])a)n? $/, suffix) + followingText;
}
