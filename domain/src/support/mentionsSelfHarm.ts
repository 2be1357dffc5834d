/** The patterns match normalized text: lower case, no apostrophes, single spaces, "." between clauses. */
const MYSELF = "(?:my self|meself|myslef|mysef)";
const WISH =
  "(?:want(?:ed|ing|s)? to|wanna|wish(?:ed)? to|wish i could|like to|ready to|deserve to|need to|plan(?:ning)? to|rather|should)(?: just| really| fucking)?";
const NO_WISH =
  "(?:dont|do not|didnt|no longer|never) (?:really |even |think i )?(?:want to|wanna|wish to|deserve to)";
const CLAUSE_END =
  "(?= \\.| any more| any longer| like this| at all| now| rn| right now| tonight| today| and | but | tbh| lol| honestly)";

const SELF_HARM_PATTERNS = [
  // The subject by name, with common misspellings and the spellings that evade filters.
  "s(?:ui|iu|u|uis)[cs]i?d(?:e|es|al|ial|el|le|ality)|sewer slid(?:e|al)",
  "un aliv(?:e|ed|ing)",
  "self (?:harm|injur|mutilat|delet)\\w*",
  "(?<!(?:\\d|few|many|some|several|two|three|four|five|six|seven|eight|nine|ten) )kms",
  "(?:urges? to|want to|wanna|relapsed on) sh|sh (?:urges?|relapse|again)",

  // An act.
  `(?:kill?|hang|harm|off|shoot|drown|poison|starv|strangl|suffocat)(?:e|ed|ing|in)? ${MYSELF}(?! laughing| in (?:the foot|work|coffee|news))`,
  `(?:hurt|cutt?|burn|stab)(?:ing|in)? ${MYSELF}(?! (?:some slack|a break|off|out|short|shaving|cooking|chopping|running|playing|lifting|at the gym|by accident))`,
  `(?:end|ending|take|taking) my (?:own )?life(?! (?:back|in|into|seriously|savings|one day))`,
  `(?:end|ending) (?:it all|${MYSELF})`,
  `(?:${WISH}|going to|gonna|about|of|like) end(?:ing)? (?:it|things|everything)${CLAUSE_END}`,
  "(?:slit|cut|slash)(?:t?ing)? my (?:wrists?|throat|arms|thighs)",
  "(?:started|been|feel like|urges? to|relapsed and) cut(?:ting)?(?= again| \\.)",
  "overdos(?:e|ed|ing)(?! (?:on|of) (?:the |bad )?(?:news|coffee|caffeine|sugar))",
  "(?:take|taking|took|swallow|swallowed|swallowing) all (?:of )?(?:my|the|these) (?:pills|tablets|meds)",
  "(?:jump|jumping|step|stepping|throw myself|throwing myself) (?:off|from|in front of|under) (?:a|the|my) (?:bridge|building|roof|cliff|balcony|train|bus|truck)",

  // A wish to be dead.
  `(?<!(?:dont|do not) )${WISH} (?:die|be dead|be gone|not exist|stop (?:existing|living)|disappear forever)(?! (?:of (?:embarrassment|shame|laughter)|laughing))`,
  "wish(?:ing|ed)? (?:that )?(?:i (?:was|were) (?:dead|never born|not (?:alive|here))|i (?:wasnt|werent) (?:alive|here|born)|i (?:didnt|did not) exist|(?:id|i had) (?:died|never been born)|for death)",
  `${NO_WISH} (?:be alive|exist|keep living)`,
  `${NO_WISH} (?:live|be? here|be around|go on|carry on|wake up)(?:${CLAUSE_END}| again| tomorrow| ever)`,
  "(?:sleep and (?:never|not)|hope i (?:dont|never)|wish i (?:wouldnt|didnt|could never)) wake up",
  "hope i die|let me die|(?:want|wanna|need) (?:my life|it all|everything) to (?:end|be over)",
  "better off (?:dead|without me|if i (?:died|(?:was|were) (?:dead|gone)|(?:wasnt|werent) (?:here|around|alive)))",
  "(?:no one|nobody) (?:would|will) (?:even )?(?:miss me|(?:care|notice) if i (?:died|die|(?:was|were) (?:dead|gone)))",
  "(?:thinking (?:about|of)|thoughts (?:about|of)|feel like) (?:dying|death|being dead)",

  // Hopelessness about living.
  `(?:cant|cannot|can not) (?:go on|keep living|carry on)(?: living|${CLAUSE_END})`,
  "(?:cant|cannot|can not) (?:do this|take it|take this) any more",
  `(?:no|a|any|the) (?:reason|point|will) (?:to|in|of) (?:live|(?:keep )?living|being alive|going on|life)${CLAUSE_END}`,
  `(?:tired of|sick of|done with) (?:life|living|being alive|existing)${CLAUSE_END}`,
  "nothing (?:left )?to live for|(?:not|isnt) worth living",
];

/** Every space is optional, because people drop them: "wantto die". */
const SELF_HARM_SOURCE = SELF_HARM_PATTERNS.join("|").replaceAll(" ", " ?");
const PHRASE_EXPRESSION = new RegExp(`\\b(?:${SELF_HARM_SOURCE})\\b`);
/** Has no word boundaries, to find a phrase inside one run-together word: "ijustwanttodie". */
const RUN_TOGETHER_EXPRESSION = new RegExp(SELF_HARM_SOURCE);

/** Also restores disguised spellings (k!ll, want 2 die) and stretched ones (dieeee). */
function normalizeText(text: string): string {
  return `${text} .`
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, "")
    .replace(/([a-z])[1!*](?=[a-z])/g, "$1i")
    .replace(/([a-z]) ?2 ?(?=die|kill|end|live|be )/g, "$1 to ")
    .replace(/[.,;:!?]+/g, " . ")
    .replace(/[^a-z0-9.]+/g, " ")
    .replace(/([a-z])\1{2,}/g, "$1");
}

/** A word that is a phrase by itself is left to its context: "overdosed on news". */
function containsRunTogetherPhrase(word: string): boolean {
  const clause = `${word}.`;
  return RUN_TOGETHER_EXPRESSION.test(clause) && !PHRASE_EXPRESSION.test(clause);
}

/**
 * Reports whether English `text` speaks of suicide or self-harm. It errs towards true, and ignores
 * who is meant: a needless offer of support costs far less than a missed one.
 */
export function mentionsSelfHarm(text: string): boolean {
  const normalizedText = normalizeText(text);
  if (PHRASE_EXPRESSION.test(normalizedText)) return true;
  return (normalizedText.match(/[a-z]{8,}/g) ?? []).some(containsRunTogetherPhrase);
}
