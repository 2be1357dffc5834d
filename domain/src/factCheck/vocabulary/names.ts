import { parseList, parseSet } from "./parseList";

/** Capitalised beside a name, but a rewrite may abbreviate, expand or drop them. */
export const TITLES =
  parseSet(`mr, mrs, ms, miss, dr, doctor, prof, professor, sir, dame, lord, lady,
  president, vice, prime, minister, pm, mp, mps, premier, chancellor, secretary, senator, sen, rep,
  representative, congressman, congresswoman, governor, gov, mayor, councillor, ambassador, judge,
  chief, executive, ceo, chairman, chairwoman, chair, director, officer, commissioner, inspector,
  insp, detective, det, superintendent, supt, sergeant, sgt, lieutenant, lt, colonel, col, captain,
  capt, general, gen, maj, adm, rev, reverend, coach, spokesman, spokeswoman, spokesperson, deputy,
  leader, jr, sr, inc, co, corp, ltd, plc, llc`);

/** Words that a longer name often loses: "the Labour Party" is also "Labour". */
export const DESIGNATORS = parseSet(
  `party, company, group, corporation, limited, holdings, fc, club, agency, news, newspaper, magazine, airlines, province, region`,
);

/** Capitalised by convention without naming anything. */
export const CAPITALIZED_COMMON_WORDS = parseSet(`tv, ok, internet, web, government, police, number,
  id, god, earth`);

/** Words that open a sentence before a name without being part of it: "Furious Trump". */
export const DESCRIPTORS = parseSet(`former, ex, late, young, veteran, fellow, rival, star, singer,
  actor, actress, author, boss, striker, manager, owner, founder, teen, teenager, brave, tragic,
  angry, evil, hero, monster, killer, huge, giant, big, top, senior, last, next, later, earlier,
  today, yesterday, meet, watch, see, ask, take, nearby, central, northern,
  southern, eastern, western, rural, local, downtown, coastal, defiant, desperate, livid, shock,
  horror, fury, chaos, terror, panic, savage, brutal, fierce, strong, severe, heavy, major, first,
  anti, pro, non, pre, post, sad, poor, proud, plus, perhaps, maybe, thus, unlike, alongside`);

/** Verbs that a person or organisation performs, so their bare singular subject is a name. */
export const AGENTIVE_VERBS = parseSet(`said, says, told, tells, wrote, writes, added, adds, asked,
  called, announced, denied, denies, admitted, admits, insisted, insists, claimed, argued, explained,
  warned, urged, accused, praised, thanked, apologised, apologized, agreed, refused, declined,
  believes, thinks, hopes, wants, wanted, decided, promised, pleaded, testified, resigned, retired,
  joined, signed, met, married, visited, won, scored, played, bought, sold, founded, composed,
  performed, sang, starred, tweeted, posted, spoke, expressed, described, received, sued, defeated,
  unveiled, who`);

/** Common nouns that can be the subject of an agentive verb without an article. */
export const BARE_SUBJECTS = parseSet(`people, staff, management, everyone, everybody, nobody,
  someone, somebody, anyone, nothing, something, everything, research, evidence, data, footage,
  video, media, word, history, science, analysis, security, intelligence, industry, business,
  leadership, family, personnel, crew, men, women, children, mum, mom, dad, man, woman, half,
  experience, love, money, justice, democracy, nature, luck, fear, hope, work, life, time`);

export const DESCRIPTOR_SUFFIX = /...(?:ed|ing|ly|ous|ful|less|ive|ic|ist|able|ible)$/;

/** Short words that a headline puts in capitals for emphasis. Other short ones are acronyms. */
export const SHORT_EMPHASIS_WORDS = parseSet(`big, bad, mad, war, ban, new, hot, top, hit, cut, end,
  die, win, row, axe, sex, lie, yes, wow, omg, wtf, red, ill, sad, cry, run, pay, tax, gun, day, old,
  far, way, get, got, go, oh, set, say, hug, job, car, dog, cat, boy, man, mum, mom, dad, son, fat,
  bid, low, ice, jab, due, put, let, see, won, fly, dry, try, why, spy, sky, oil, gas, air, sea`);

/** Acronyms that read like words, so their spelling does not tell them from emphasis. */
export const PRONOUNCEABLE_ACRONYMS = parseSet(`us, nasa, nato, fifa, uefa, opec, unesco, unicef,
  fema, isis, asean, covid, aids, noaa, iaea, nafta, brics, nasdaq, ebitda, ieee, naacp, swat`);

/** Irregular or abbreviated spellings of a word within a name. */
export const NAME_VARIANTS = parseList(`saint st, mount mt, fort ft, centre center,
  north northern, south southern, east eastern, west western,
  democrat democratic, defence defense, organisation organization, labour labor, harbour harbor, department dept,
  twitter tweet`).map((spellings) => spellings.split(" "));

/** Endings that turn a name into its adjective or inhabitant: "Dakotan", "congressional". */
export const NAME_SUFFIXES = parseList(`n, an, ian, er, ional, ary`);

/** Places, each with its aliases and demonyms. These are names in any position. */
export const PLACES = [
  `united states, us, usa, america, american*`,
  `united kingdom, uk, britain, great britain, british, briton*, brit, brits`,
  `european union, eu`,
  `united nations, un`,
  `united arab emirates, uae, emirati*`,
  `netherlands, holland, dutch`,
  `saudi arabia, saudi*`,
  `new zealand, new zealander*, nz`,
  ...`afghanistan afghan*; africa african*; argentina argentine argentinian*; asia asian*;
    australia australian* aussie*; austria austrian*; bangladesh bangladeshi*; belarus belarusian*;
    belgium belgian*; brazil brazilian*; canada canadian*; chile chilean*; china chinese;
    colombia colombian*; cuba cuban*; denmark danish dane*; egypt egyptian*; england english;
    ethiopia ethiopian*; europe european*; finland finnish; france french; gaza gazan*;
    germany german*; ghana ghanaian*; greece greek*; haiti haitian*; hungary hungarian*;
    iceland icelandic; india indian*; indonesia indonesian*; iran iranian*; iraq iraqi*;
    ireland irish; israel israeli*; italy italian*; japan japanese; kenya kenyan*; korea korean*;
    lebanon lebanese; libya libyan*; malaysia malaysian*; mexico mexican*; morocco moroccan*;
    myanmar burma burmese; nepal nepalese nepali*; nigeria nigerian*; norway norwegian*;
    pakistan pakistani*; palestine palestinian*; peru peruvian*; philippines philippine filipino*;
    poland polish; portugal portuguese; qatar qatari*; romania romanian*; russia russian*;
    scotland scottish scot scots; serbia serbian*; singapore singaporean*; somalia somali*;
    spain spanish spaniard*; sudan sudanese; sweden swedish swede*;
    antarctica antarctic; switzerland swiss; syria syrian*;
    taiwan taiwanese; thailand thai; turkey turkiye turkish; uganda ugandan*; ukraine ukrainian*;
    venezuela venezuelan*; vietnam vietnamese; wales welsh; yemen yemeni*; zimbabwe zimbabwean*;
    albania albanian*; algeria algerian*; angola angolan*; armenia armenian*; azerbaijan azerbaijani*;
    bahamas bahamian*; bahrain bahraini*; bolivia bolivian*; bosnia bosnian*; bulgaria bulgarian*;
    cambodia cambodian*; cameroon cameroonian*; congo congolese; croatia croatian*; cyprus cypriot*;
    czechia czech*; ecuador ecuadorian*; estonia estonian*; fiji fijian*; georgia georgian*;
    guatemala guatemalan*; honduras honduran*; jamaica jamaican*; jordan jordanian*; kosovo kosovan*;
    kazakhstan kazakh*; kuwait kuwaiti*; kyrgyzstan kyrgyz; latvia latvian*; liberia liberian*;
    lithuania lithuanian*; mali malian*; malta maltese; moldova moldovan*; mongolia mongolian*;
    nicaragua nicaraguan*; oman omani*; panama panamanian*; paraguay paraguayan*; rwanda rwandan*;
    samoa samoan*; senegal senegalese; slovakia slovak*; slovenia slovenian*; tanzania tanzanian*;
    tibet tibetan*; tunisia tunisian*; uruguay uruguayan*; uzbekistan uzbek*; zambia zambian*;
    london londoner*; paris parisian*; berlin; moscow; beijing; tokyo; delhi; sydney; kyiv kiev;
    rome; madrid; washington; chicago; california californian* calif; texas texan*; florida fla`
    .split(";")
    .map((place) => place.trim().split(" ").join(", ")),
];

/** Words that "of" joins to the rest of a name: "Bank of England". */
export const INSTITUTIONS = parseSet(`bank, university, department, ministry, house, church, museum,
  institute, academy, college, school, court, board, council, office, bureau, republic, gulf, bay,
  isle, strait, sea, city, state, states, duke, duchess, prince, princess, chamber, league, union`);

export const NAME_PARTICLES = parseSet(`de, del, da, di, du, la, le, van, von, bin, al, el`);
