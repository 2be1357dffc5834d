import { parseList, parseSet } from "./parseList";

function numberWords(list: string, firstValue: number, step: number): [string, number][] {
  return parseList(list).map((word, index) => [word, firstValue + index * step]);
}

export const CARDINALS: ReadonlyMap<string, number> = new Map([
  ...numberWords(
    `zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
    fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`,
    0,
    1,
  ),
  ...numberWords(`twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety`, 20, 10),
]);

export const ORDINALS: ReadonlyMap<string, number> = new Map([
  ...numberWords(
    `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
    thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth`,
    1,
    1,
  ),
]);

export const ORDINAL_SUFFIXES = parseSet(`st, nd, rd, th`);

/** Words that can express a number but often do not, so they never have to be kept. */
export const IMPLIED_NUMBERS: ReadonlyMap<string, number> = new Map(
  Object.entries({
    ...{ single: 1, once: 1, sole: 1, both: 2, pair: 2, couple: 2, twin: 2, duo: 2, dual: 2 },
    ...{ twice: 2, double: 2, doubled: 2, trio: 3, triple: 3, tripled: 3, decade: 10, half: 0.5 },
  }),
);

export const SCALES: ReadonlyMap<string, number> = new Map(
  Object.entries({
    ...{ dozen: 12, hundred: 100, thousand: 1e3, lakh: 1e5, million: 1e6, crore: 1e7 },
    ...{ billion: 1e9, trillion: 1e12, mn: 1e6, mln: 1e6, bn: 1e9, bln: 1e9, tn: 1e12 },
  }),
);

/** Scales only when written against the digits, as in "$5m". */
export const SCALE_LETTERS: ReadonlyMap<string, number> = new Map(
  Object.entries({ k: 1e3, m: 1e6, b: 1e9 }),
);

/** Plurals that state an amount without a value of their own. */
export const VAGUE_MAGNITUDES = parseSet(`thirds, fifths, tenths, tens, dozens, hundreds, thousands,
  millions, billions`);

/** Words that show the number before them to be a count, even when it is "one". */
export const COUNTED_WORDS = parseSet(`person, man, woman, child, dead, killed, died, injured,
  wounded, missing, death, arrested`);

/** Plurals that do not end in "s", or that are function words. */
export const PLURAL_WORDS = parseSet(`people, men, women, children, staff, police, crew, personnel,
  aircraft, others, cattle, sheep, fish`);

/** Words after which "first" and "second" are ranks and not adverbs or units. */
export const RANKED_NOUNS = parseSet(`quarter, half, round, place, degree, term, floor, period`);

export const CURRENCIES = {
  dollar: `$, dollar*, usd`,
  pound: `£, pound*, gbp, lb, lbs`,
  euro: `€, euro*, eur`,
  yen: `¥, yen, yuan`,
  rupee: `₹, rs, rupee*`,
};

export const DURATION_UNITS = {
  second: `second, seconds, sec, secs`,
  minute: `minute*, min, mins`,
  hour: `hour*, hr, hrs, hourly`,
  day: `day*, daily`,
  week: `week*, weekly`,
  month: `month*, monthly`,
  year: `year*, yr, yrs, yearly, annually, annum`,
  decade: `decade*`,
  century: `century*`,
};

export const CLOCK_UNITS = {
  am: `am, in the morning`,
  pm: `pm, in the afternoon, in the evening`,
  utc: `utc, gmt`,
};

export const MEASUREMENT_UNITS = {
  percent: `%, percent, per cent, pct, pc`,
  percentagePoint: `percentage point*`,
  basisPoint: `basis point*, bps`,
  cent: `cent, cents`,
  penny: `p, pence`,
  mph: `mph, mile* per hour, mile* an hour`,
  kph: `kph, kmh, km h, km per hour, kilometre* per hour, kilometer* per hour,
    kilometre* an hour, kilometer* an hour`,
  knot: `knot*`,
  mile: `mile*, mi`,
  kilometre: `km, kilometre*, kilometer*`,
  metre: `metre*, meter*`,
  centimetre: `cm, centimetre*, centimeter*`,
  millimetre: `mm, millimetre*, millimeter*`,
  foot: `ft, foot, feet`,
  inch: `inch, inches`,
  yard: `yard*`,
  squareFoot: `sq ft, square feet, square foot`,
  squareMetre: `sq m, square metre*, square meter*`,
  squareMile: `sq mi, sq mile*, square mile*`,
  squareKilometre: `sq km, square km, square kilometre*, square kilometer*`,
  acre: `acre*`,
  hectare: `hectare*, ha`,
  milligram: `mg, milligram*`,
  gram: `gram*`,
  kilogram: `kg, kilo*, kilogram*`,
  ton: `ton, tons, tonne*`,
  ounce: `oz, ounce*`,
  litre: `litre*, liter*`,
  gallon: `gallon*`,
  barrel: `barrel*`,
  celsius: `c, ° c, degree* c, degree* celsius, celsius`,
  fahrenheit: `f, ° f, degree* f, degree* fahrenheit, fahrenheit`,
  kilowatt: `kw, kilowatt*`,
  megawatt: `mw, megawatt*`,
  gigawatt: `gw, gigawatt*`,
  megabyte: `mb, megabyte*`,
  gigabyte: `gb, gigabyte*`,
  terabyte: `tb, terabyte*`,
};

export const RATE_WORDS = parseSet(`a, an, per, each, every`);

export type Bound = "minimum" | "maximum" | "nearly" | "approximate" | "exact";

export const BOUNDS_BEFORE: [Bound, string][] = [
  [
    "minimum",
    `at least, more than, over, above, upwards of, upward of, in excess of, exceed*, surpass*,
    topped, topping, tops, passed, past, minimum of, no fewer than, no less than, not less than, greater than,
    higher than, longer than, older than, beyond`,
  ],
  [
    "maximum",
    `up to, at most, as many as, as much as, as high as, as long as, less than, fewer than, under,
    below, no more than, not more than, maximum of, lower than, younger than, within`,
  ],
  [
    "nearly",
    `nearly, almost, close to, just under, just short of, just shy of, approaching,
    virtually, practically`,
  ],
  ["approximate", `about, around, roughly, approximately, estimated, estimated at, some, circa, ~`],
  ["exact", `exactly, precisely`],
];

export const BOUNDS_AFTER: [Bound, string][] = [
  ["minimum", `+, plus, or more, or over, or older, and over, and older, or higher, or above`],
  ["maximum", `or fewer, or less, or under, or younger, and under, or lower, at most`],
  ["approximate", `or so`],
];

/** Bounds that are also ordinary prepositions or verbs, as in "over three days". */
export const AMBIGUOUS_BOUNDS = parseSet(`over, under, above, below, within, beyond, some, plus,
  topped, topping, tops, passed, past, approaching`);

/** Words that may stand between a bound and its number: "up to an additional 15". */
export const BOUND_FILLERS = parseSet(`a, an, the, another, additional, extra, further, staggering,
  whopping, shocking, massive, half`);
