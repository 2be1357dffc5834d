import { parseSet } from "./parseList";

export const WEEKDAYS = {
  monday: `monday*`,
  tuesday: `tuesday*, tues`,
  wednesday: `wednesday*`,
  thursday: `thursday*, thurs`,
  friday: `friday*`,
  saturday: `saturday*`,
  sunday: `sunday*`,
};

export const MONTHS = {
  january: `january, jan`,
  february: `february, feb`,
  march: `march, mar`,
  april: `april, apr`,
  may: `may`,
  june: `june, jun`,
  july: `july, jul`,
  august: `august, aug`,
  september: `september, sept, sep`,
  october: `october, oct`,
  november: `november, nov`,
  december: `december, dec`,
};

/** Months that are also verbs or names. They need a number or a `MONTH_PREFIXES` word beside them. */
export const AMBIGUOUS_MONTHS = parseSet(`may, march, mar, jan, jun, dec, sep`);

export const MONTH_PREFIXES = parseSet(`in, on, of, since, until, till, by, from, to, through, and,
  last, next, this, early, late, mid, before, after, between, during, for`);

const PERIODS = ["week", "weekend", "month", "quarter", "year", "season", "summer", "winter"];

export const RELATIVE_DATES: [label: string, phrases: string][] = [
  ["yesterday", `yesterday, last night`],
  ["today", `today, tonight, this morning, this afternoon, this evening`],
  ["tomorrow", `tomorrow`],
  ["noon", `noon, midday`],
  ["midnight", `midnight`],
  ...PERIODS.flatMap((period) =>
    ["last", "this", "next"].map((word): [string, string] => [
      `${word} ${period}`,
      `${word} ${period}`,
    ]),
  ),
];

/** Phrases that can replace a relative date, but may also count from another event. */
export const RELATIVE_DATE_PARAPHRASES: [label: string, phrases: string][] = [
  ["today", `now, nowadays, currently, these days, at present`],
  ...PERIODS.flatMap((period): [string, string][] => [
    [
      `last ${period}`,
      `previous ${period}, prior ${period}, past ${period}, ${period} ago, ${period} earlier,
    ${period} before`,
    ],
    [`this ${period}`, `current ${period}, of the ${period}, at the ${period}`],
    [`next ${period}`, `following ${period}, coming ${period}, ${period} later, ${period} ahead`],
  ]),
];
