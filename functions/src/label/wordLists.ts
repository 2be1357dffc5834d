function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const DETERMINERS = createWordSet("a an the his her their its my our your");

export const FUNCTION_WORDS = createWordSet(`
  about all also am among an and any are around at be been being between both by can did do does
  down each for from had has have he here him how i if in into is it just least me more most much of
  off on onto or other out per s she should so some such than them then there these they this those
  through to too under up upon us very was we were what whom why will with would you
`);

/** Words that end the scope of a negator or a reducer. */
export const CLAUSE_OPENERS = createWordSet(`
  after although amid as because before but during following since that though until when where
  which while who whose yet
`);

export const NEGATORS = createWordSet(`
  no not never nobody none nothing neither nor without cannot unable fail fails failed failing
`);

/** Verbs that diminish their object: "cuts deaths" is good news and "cuts aid" is bad news. */
export const OBJECT_REDUCERS = createWordSet(`
  cut cuts cutting reduce reduces reduced reducing lower lowers lowered halve halves halved slash
  slashes slashed curb curbs curbed prevent prevents prevented preventing prevention avert averts
  averted avoid avoids avoided foil foils foiled thwart thwarts thwarted stop stops stopped end ends
  ending ease eases eased easing relieve relieves slow slows slowed cure cures cured treat treats
  eliminate eliminates eliminated eradicate eradicates eradicated eradicating reverse reverses
  overcome overcomes overcame survive survives survived beats protect protects protected protecting
  save saves saved tackle tackles tackling combat combats abolish abolishes abolished cleared
  acquitted fewer less
`);

/** Verbs that diminish their subject: "crime falls" is good news and "profit falls" is bad news. */
export const SUBJECT_REDUCERS = createWordSet(`
  fall falls fell falling fallen drop drops dropped decline declines declined dip dips plummet
  plummets plummeted plunge plunges tumble tumbles shrink shrinks halve halves halved ease eases
  eased slows slowed fade fades faded recede recedes subside subsides wane wanes weakens lowest
  averted avoided foiled thwarted prevented lifted contained eradicated eliminated cured freed
  rescued
`);

/** A later RECOVERY_TERMS word resolves these: "missing dog is found". */
export const ABSENCE_TERMS = createWordSet(`
  missing lost vanished stolen kidnapped abducted hostage hostages trapped stranded
`);
export const RECOVERY_TERMS = createWordSet("found found_safe found_alive reunited released");
export const REMAINS_TERMS = createWordSet("body bodies remains corpse wreckage");

/** Terms that report a violent or accidental death and are almost never figurative. */
export const LITERAL_DEATH_TERMS = createWordSet(`
  murdered slain assassinated beheaded massacred perish perishes perished fatally_shot
  fatally_stabbed fatally_injured found_dead shot_dead feared_dead presumed_dead pronounced_dead
  gunned_down stabbed_to_death beaten_to_death burned_to_death crushed_to_death lose_life loses_life
  lost_life lose_lives lost_lives claims_life claims_lives claimed_lives
`);

/** These are literal after one of VICTIM_WORDS: "two killed", but not "bill killed". */
export const DEATH_VERBS = createWordSet("killed dead die dies died drown drowns drowned to_death");
/** These are literal before one of VICTIM_WORDS: "kills two", but not "kills plan". */
export const KILLING_VERBS = createWordSet("kill kills killed killing");

export const VICTIM_WORDS = createWordSet(`
  one two three four five six seven eight nine ten eleven twelve dozen dozens scores hundreds
  thousands several people person man men woman women child children boy boys girl girls baby babies
  infant toddler teen teens teenager teenagers student students pupil pupils mother father son
  daughter wife husband couple family resident residents civilian civilians villagers worker workers
  soldier soldiers troops officer officers firefighter firefighters passenger passengers driver
  pilot pedestrian cyclist tourist tourists migrant migrants patient patients teacher nurse
  journalist journalists protester protesters player players athlete fan fans
`);

/** Terms that report a death as an event. No reducer applies to a clause that contains one. */
export const FATAL_EVENT_TERMS: ReadonlySet<string> = new Set([
  ...LITERAL_DEATH_TERMS,
  ...DEATH_VERBS,
  "killing",
  "fatal",
  "fatally",
]);
