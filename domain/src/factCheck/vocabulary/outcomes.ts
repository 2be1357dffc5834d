import { parseSet } from "./parseList";

interface OutcomeVocabulary {
  /** Phrases that state the outcome, so the other text must state it too. */
  definite: string;
  /** Phrases that can express the outcome but also have other meanings. */
  possible: string;
  /** Phrases that keep the outcome without stating it, as "prison" does for "sentenced". */
  implied?: string;
}

export const OUTCOMES: Record<string, OutcomeVocabulary> = {
  death: {
    definite: `kill*, die*, dead, deadly, deadliest, death*, fatal, fatally, fatality*, murder*, perish*, slain,
      drown*, assassinate*, assassination*, homicide*, manslaughter, suicide*, lose* their life*,
      lose* his life, lose* her life, lives lost, lives were lost, loss of life, pass* away`,
    possible: `lethal, massacre*, slaughter*, execute*, execution*, killer*,
      murderer*, body*, remains, lives, life lost, cost* a life, toll, passing, demise, the late, funeral*, mourn*, casualty*,
      survive*, deceased, mortality, gunned down, bloodbath, carnage, victim*, loss of`,
  },
  injury: {
    definite: `injure*, injury*, wounded, wounding, wounds, maim*`,
    possible: `hurt*, harm*, wound, casualty*, hospital*, hospitalised, hospitalized, treated,
      unhurt, unharmed, uninjured, burns, bruise*, fracture*, broken, sidelined, mauled, stabbed`,
  },
  disappearance: {
    definite: `are missing, still missing, remain* missing, others missing, people missing,
      go* missing, reported missing, unaccounted for`,
    possible: `missing, disappear*, disappearance*, vanish*, lost, search*, be found, been found,
      located, whereabouts`,
  },
  arrest: {
    definite: `arrest*, detain*, in custody, into custody, apprehend*`,
    possible: `hold*, catch*, capture*, custody, detention, detainee*, nab*, bust*, seize*, nicked,
      handcuff*, cuffed, round* up, pick* up, hauled, jail*, collared`,
  },
  charge: {
    definite: `charged with, indict*, indictment*, been charged, was charged, were charged`,
    possible: `charge*, prosecute*, prosecution*, count*, accuse*, trial`,
  },
  conviction: {
    definite: `convicted, guilty`,
    possible: `conviction*, convict*, guilt, admit*, confess*, sentence*, verdict*, jailed,
      acquit*, cleared`,
  },
  acquittal: {
    definite: `acquit*, acquittal*, exonerate*`,
    possible: `clear*, not guilty, innocent, innocence, walk* free`,
  },
  imprisonment: {
    definite: `jailed, imprison*, sentenced, incarcerate*`,
    possible: `sentence*, lock* up, caged, term, serve*, custody, held`,
    implied: `jail*, prison*, prisoner*, behind bars, imprisonment`,
  },
  sexualViolence: {
    definite: `rape*, sexual assault*, sexually assault*, sexual abuse, sexually abuse*, molest*`,
    possible: `rapist*, sexual, sexually, sex`,
  },
  abduction: {
    definite: `kidnap*, abduct*, abduction*, hostage*`,
    possible: `snatch*, seize*, captive*, captivity, kidnapper*, taken`,
  },
  deportation: {
    definite: `deport*, deportation*`,
    possible: `deportee*, expel*, expulsion*, remove*, removal*, send* back, send* home, kick* out`,
  },
  jobLoss: {
    definite: `layoff*, laid off, lay* off, sacked, redundancies, made redundant, job cuts,
      job losses, lose* their job*, lose* his job, lose* her job`,
    possible: `no longer, fire*, sack*, dismiss*, dismissal*, axe*, let go, job*, cut*, redundancy, oust*,
      remove*, eliminate*, out of work`,
  },
  evacuation: {
    definite: `evacuate*, evacuation*`,
    possible: `evacuee*, flee*, leave*, move*, clear*, escape*, shelter*, safety, out of`,
  },
};

/** Idioms that contain an outcome word without reporting that outcome. */
export const OUTCOME_IDIOMS = `dead heat, dead end, dead last, dead wrong, dead set, dead of night,
  dead in the water, drop dead, death spiral, death knell, death blow, death trap, death stare,
  scared to death, bored to death, kiss of death, sudden death, die* down, die* out, die hard,
  dying to, to die for, kill* off, kill* time, kill* it, make* a killing, drown* out, drown* in debt, fatal flaw, fatal blow,
  insult to injury, injury time, guilty pleasure*, feel* guilty, cardiac arrest`;

/** Things that are "killed" or "dead" only figuratively. */
export const FIGURATIVE_VICTIMS = parseSet(`bill, plan, plans, deal, proposal, project, scheme, law,
  measure, policy, merger, talks, idea, dream, dreams, hope, hopes, chances, career, mood, momentum,
  business, businesses, industry, economy, market, trade, jobs, growth, competition, game,
  story, rumours, rumors, app, product, feature, service, engine, battery, power, lights`);
