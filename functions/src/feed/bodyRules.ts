import { countWords, splitParagraphs } from "@softspoken/domain";

const MIN_BODY_WORDS = 30;
/** Longer text is a live blog or a transcript. It is not cut, as it would pass for complete. */
const MAX_BODY_LENGTH = 60_000;
/** A notice is a short paragraph. Reporting on cookies or subscriptions runs longer. */
const MAX_NOTICE_WORDS = 60;
const MIN_SHARED_TERM_RATIO = 0.25;
const TERM_STEM_LENGTH = 5;

const COMMON_WORDS = new Set(
  `about after also been before being could from have here into just like more most only other over
   said says should some than that their them then there these they this those under were what when
   where which while will with would your`.split(/\s+/),
);

function createPattern(alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join("|"), "i");
}

const CONSENT_NOTICE = createPattern([
  /^(?:we|(?:this|our) (?:web)?site)(?: and .{0,40})? uses? (?:\w+ )?cookies\b/,
  /^we\b.{0,80}\b(?:store|access)\b.{0,30}\binformation on (?:a|your) device/,
  /^we (?:value|care about|respect) your privacy/,
  /^(?:by|to) .{0,80}\b(?:you|please) (?:\w+ ){0,2}(?:accept|agree|consent|allow|enable)\b.{0,80}\b(?:cookies|javascript|advertis)/,
  /^please (?:accept|allow|enable|disable|turn off) .{0,30}(?:cookies|javascript|ad ?blocker)/,
  /^(?:you can )?(?:manage|change|withdraw) your (?:consent|cookie|privacy choices)/,
]);
const SUBSCRIPTION_PROMPT = createPattern([
  /^(?:please )?(?:subscribe|sign in|sign up|log ?in|register|become a|create an?)\b.{0,60}\b(?:(?:continue|keep) reading|to continue\W*$|(?:read|unlock|access) (?:the (?:full|rest)|this))/,
  /^to (?:continue reading|keep reading|read (?:the full|the rest|this))\b.{0,60}\b(?:subscri|sign (?:in|up)|log ?in|register|account)/,
  /^(?:continue|keep) reading\b.{0,40}\b(?:subscri|trial|account)/,
  /^(?:already (?:a subscriber|subscribed)|want to (?:continue|keep) reading)\?/,
  /^(?:the rest of )?this (?:article|story|content|post) is\b.{0,40}\b(?:for|to) (?:\w+ )?(?:subscribers|members)/,
  /^you(?:['’]ve| have) (?:reached|read|used)\b.{0,40}\b(?:article limit|free (?:articles|stories))/,
]);
const READ_MORE_LINK =
  /^(?:continue reading|read (?:more|the rest|(?:the )?(?:full|whole|entire) (?:article|story|post)))\b[^:]{0,80}$/i;
const TRAILING_READ_MORE = /\s(?:Continue reading|Read [Mm]ore) ?(?:\.{3}|[…»→>])?$/;
const TRAILING_ELLIPSIS = /(?:…|\.{3})\]?$/;
/** Left behind by publishing systems that strip a style element's tags and keep its text. */
const CSS_RULE = /\{ ?[a-z-]+: ?[^{};]+;/;
const SITE_TEXT = createPattern([
  /^(?:advertisement|ad|sponsored|comments?|share(?: this)?(?: article| story)?|loading)\W*$/,
  /^(?:advertisement\W+)?(?:(?:story|article) continues|continue reading|scroll to continue)\b.{0,30}$/,
  /^(?:(?:read|see) (?:more|also|next)|also read|related(?: \w+)?|more|watch|recommended) ?[:|]/,
  /^(?:related|more|recommended|trending|don['’]t miss)(?: (?:stories|articles|coverage|from [\w ]{1,30}))?$/,
  /^(?:click|tap) here\b/,
  /^(?:sign up|subscribe)\b.{0,80}\b(?:newsletters?|inbox|here|podcast|channel)\b/,
  /^follow\b.{0,60}\bon (?:twitter|x|facebook|instagram)\b/,
  /^the post .+ (?:appeared first|first appeared) on /,
  /^(?:©|copyright (?:© ?)?\d{4}).{0,100}$|all rights reserved\.?$/,
  /\bthis material may not be published\b|\bno part may be reproduced\b/,
  /^(?:photo|image|picture)(?: credit)?:|\((?:photo|image|picture|credit): [^()]*\)$/,
  /^(?:image|photo|slide) \d+ of\W+\d+$/,
  /^(?:first |last )?(?:published|updated)(?: on| at)?:.{0,30}(?:\d{4}|\d:\d\d)[^.]{0,25}$/,
  /^your browser does(?: not|n['’]t) support/,
  /^(?:\w+: )?https?:\/\/\S+$/,
]);

function isNotice(paragraph: string, pattern: RegExp): boolean {
  return pattern.test(paragraph) && countWords(paragraph) <= MAX_NOTICE_WORDS;
}

/** Drops paragraphs that belong to the site and not to the story. */
export function removeBoilerplateParagraphs(paragraphs: string[]): string[] {
  const patterns = [SITE_TEXT, READ_MORE_LINK, CONSENT_NOTICE, SUBSCRIPTION_PROMPT];
  return paragraphs
    .filter((paragraph) => !patterns.some((pattern) => isNotice(paragraph, pattern)))
    .filter((paragraph) => !CSS_RULE.test(paragraph))
    .map((paragraph) => paragraph.replace(TRAILING_READ_MORE, ""));
}

export function hasSubscriptionPrompt(paragraphs: string[]): boolean {
  return paragraphs.some((paragraph) => isNotice(paragraph, SUBSCRIPTION_PROMPT));
}

/** True when a feed's content is the opening of the article, followed by a link to the rest. */
export function isTruncated(paragraphs: string[]): boolean {
  const patterns = [READ_MORE_LINK, TRAILING_READ_MORE];
  return (
    hasSubscriptionPrompt(paragraphs) ||
    paragraphs.slice(-3).some((paragraph) => patterns.some((pattern) => pattern.test(paragraph))) ||
    TRAILING_ELLIPSIS.test(removeBoilerplateParagraphs(paragraphs).at(-1) ?? "")
  );
}

/** True when most of the text asks for consent instead of telling a story. */
export function isConsentNotice(paragraphs: string[]): boolean {
  const noticeText = paragraphs.filter((paragraph) => CONSENT_NOTICE.test(paragraph)).join(" ");
  return noticeText.length > paragraphs.join(" ").length / 3;
}

/** True when `bodyText` says more than the summary and is about the same subject. */
export function isUsableBody(bodyText: string, story: { title: string; summary: string }): boolean {
  if (countWords(bodyText) < MIN_BODY_WORDS || bodyText.length > MAX_BODY_LENGTH) return false;
  if (bodyText.length <= story.summary.length) return false;
  if (isConsentNotice(splitParagraphs(bodyText))) return false;
  const bodyTerms = collectTerms(bodyText);
  const storyTerms = [...collectTerms(`${story.title} ${story.summary}`)];
  const sharedTermCount = storyTerms.filter((term) => bodyTerms.has(term)).length;
  return sharedTermCount >= storyTerms.length * MIN_SHARED_TERM_RATIO;
}

/** Words are cut to a stem, so that "flooding" in a headline matches "floods" in the body. */
function collectTerms(text: string): Set<string> {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]{4,}/gu) ?? [];
  return new Set(
    words.filter((word) => !COMMON_WORDS.has(word)).map((word) => word.slice(0, TERM_STEM_LENGTH)),
  );
}
