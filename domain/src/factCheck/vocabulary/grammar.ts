import { parseSet, parseVariants } from "./parseList";

/** Words that stay lowercase in a Title Case headline. */
export const MINOR_WORDS = parseSet(`a, an, the, and, but, or, nor, for, of, in, on, at, to, by, as,
  is, with, from, into, over, after, amid, per, via, vs, v, up, off, not`);

export const FUNCTION_WORDS: ReadonlySet<string> = new Set([
  ...MINOR_WORDS,
  ...parseSet(`i, me, my, we, us, our, you, your, he, him, his, she, her, it, its, they, them, their,
    himself, herself, itself, themselves, this, that, these, those, there, here, who, whom, whose,
    which, what, when, where, why, how, am, are, was, were, be, been, being, has, have, had, having,
    do, does, did, will, would, shall, should, can, could, may, might, must, so, yet, if, then, than,
    because, while, whilst, although, though, whether, unless, until, till, since, before, during,
    about, above, across, against, along, among, around, behind, below, between, beyond, despite,
    down, inside, near, onto, out, outside, through, throughout, toward, towards, under, upon,
    within, without, all, any, both, each, either, neither, every, some, such, no, none, never,
    other, others, another, more, most, much, many, few, several, own, same, also, just, only, even,
    still, already, again, now, very, too, quite, really, however, meanwhile, instead, ever, once,
    one, including, according, following, like, away, back, ago`),
]);

export const CLAUSE_CONJUNCTIONS = parseSet(`and, but, while, whereas, although, though, because`);

export const COORDINATORS = parseSet(`and, or, nor, with, vs, v, versus`);

export const NEGATORS = parseSet(`not, no, never, without`);

/** Prepositions that mean the same as "over" in "over 30 games". */
export const SPAN_PREPOSITIONS = parseSet(`during, across, throughout, through`);

/** Prepositions between a change and its amount: "fell by 5%", "a fall of 5%". */
export const CHANGE_PREPOSITIONS = parseSet(`by, of, to, from`);

export const DETERMINERS = parseSet(`a, an, the, this, that, its, our, their, his, her, any`);

/** Verbs whose subject can also follow them: "Ana met Ben" and "Ben met Ana", "said Ana". */
export const SYMMETRIC_VERBS = parseSet(
  `met, married, played, faced, fought, joined, said, added, wrote, explained, noted, named, called`,
);

/** Capitalised words whose full stop does not end a sentence. */
export const ABBREVIATIONS = parseSet(`mr, mrs, ms, dr, prof, st, mt, ft, gov, sen, rep, gen, lt,
  col, sgt, capt, cpl, maj, adm, det, insp, supt, rev, no, rs, jan, feb, mar, apr, jun, jul, aug,
  sep, sept, oct, nov, dec`);

export const NEGATED_AUXILIARIES = parseVariants(`will wont, can cant cannot, shall shant`);

export const IRREGULAR_FORMS = parseVariants(`rise rose risen, fall fell fallen, grow grew grown,
  shrink shrank shrunk, sink sank sunk, win won, lose lost, buy bought, sell sold, begin began begun,
  say said, tell told, give gave given, take took taken, make made, find found, get got gotten,
  go went gone goes going, come came, see saw seen seeing, know knew known, leave left, keep kept,
  hold held, pay paid, meet met, lead led, bring brought, think thought, seek sought, catch caught,
  run ran, write wrote written, speak spoke spoken, break broke broken, choose chose chosen,
  drive drove driven, strike struck, shoot shot, steal stole stolen, build built, send sent,
  spend spent, feel felt, flee fled, fight fought, fly flew flown, throw threw thrown, show shown,
  become became, withdraw withdrew withdrawn, uphold upheld, forbid forbade forbidden, slide slid,
  beat beaten, hide hid hidden, die died dies dying, use used using, agree agreed agreeing,
  free freed freeing, man men, woman women, child children, person people, life lives, wife wives`);
