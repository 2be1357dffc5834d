/** Each entry lists the members of a category, separated by "|", each with its synonyms. */
export const CATEGORIES = [
  // Harm and crime
  `kill*, die*, dead, death*, fatal, deadly, life* lost | injure*, injury*, hurt*, wound*
    | survive* | arrested`,
  `murder* | manslaughter | assault* | robbery, theft, burglary | fraud | rape* | arson
    | extortion, blackmail | bribery, corruption | kidnapping`,
  `shoot*, gunshot* | stab* | strangle* | poison* | drown*`,
  `gun*, firearm*, rifle*, pistol* | knife, knives, blade* | bomb*, explosive* | missile*`,
  `earthquake*, quake* | flood* | wildfire*, fire, fires, blaze* | drought* | tornado* | hurricane*
    | landslide*, mudslide* | tsunami* | avalanche*`,
  `explosion*, blast* | collapse* | crash*, collision* | leak*, spill* | shooting*`,
  `cancer*, tumour*, tumor* | diabetes | stroke | heart attack* | dementia | flu, influenza | measles
    | pneumonia | malaria | cholera | asthma`,
  `head, skull | neck* | chest | shoulder* | arm, arms | hand, hands, wrist* | leg*, thigh*
    | knee* | ankle* | foot, feet | hip, hips | lung* | liver | kidney* | brain*`,

  // People
  `man*, male*, boy*, gentleman | woman*, female*, girl*`,
  `he, his, him, himself, mr | she, her, herself, mrs, ms`,
  `driver*, motorist* | passenger* | pedestrian* | cyclist*`,
  `conservative*, tory* | labour | liberal* | democrat* | republican* | socialist*`,
  `adult* | child*, kid*, baby*, infant*`,
  `mother*, mum*, mom* | father*, dad* | son, sons | daughter* | brother* | sister* | husband*
    | wife* | boyfriend* | girlfriend* | uncle* | aunt* | cousin* | nephew* | niece* | friend*
    | grandmother*, grandma | grandfather*, grandpa | neighbour*, neighbor*`,
  `president* | prime minister*, premier, pm | governor*, gov | mayor* | senator*, sen | king | queen
    | ambassador*, envoy* | judge* | prosecutor*`,
  `doctor*, surgeon*, physician* | nurse* | teacher* | student*, pupil* | lawyer*, attorney*
    | journalist*, reporter* | police, policeman, cop, cops | soldier*, troops, army | firefighter*
    | pilot* | farmer* | engineer* | tourist* | priest* | chef* | actor*, actress* | singer*
    | painter* | player*, footballer* | coach, coaches | referee* | astronaut*`,

  // Time and place
  `morning*, dawn | afternoon* | evening*, night*, overnight`,
  `spring | summer* | autumn | winter*`,
  `seconds | minute* | hour* | day* | week* | month* | quarter* | year* | decade* | century*`,
  `north, northern | south, southern | east, eastern | west, western`,
  `school* | university*, college* | hospital*, clinic* | prison*, jail* | church* | mosque*
    | synagogue* | hotel* | restaurant*, cafe* | airport* | factory* | museum* | stadium*
    | library* | supermarket* | embassy*`,
  `river* | lake* | sea, ocean* | beach* | cliff* | mountain* | forest*, woods | desert`,
  `planet* | star, stars | galaxy* | moon* | comet* | asteroid* | black hole*`,

  // Things and amounts
  `half, halve* | twice, double* | triple*, treble*`,
  `revenue*, sales, turnover | profit*, earnings | expenses, spending | debt* | dividend*`,
  `price*, cost* | wage*, salary* | tax, taxes`,
  `gold | silver | bronze | copper | steel`,
  `red | blue | green | yellow | black | white`,
  `oil, petrol, gasoline, gas | coal | solar | nuclear`,
  `car* | bus, buses | train, trains | plane*, aircraft, jet* | helicopter* | truck*, lorry*
    | boat*, ship*, vessel* | motorcycle*, motorbike* | bicycle*`,
  `dog*, puppy* | cat, cats, kitten* | horse* | cow*, cattle | sheep | pig* | bird* | shark* | whale*
    | lion* | tiger* | elephant* | snake* | rat, rats | mouse, mice | monkey*`,
  `coffee | tea | milk | water | beer | wine | meat, beef, pork | bread | rice | wheat | sugar`,
  `football, soccer | rugby | cricket | tennis | golf | basketball | baseball | hockey | boxing`,
  `book, books, novel | film, films, movie* | song*, album* | painting, paintings`,
];

/** Details that no rewording implies: colour, material, time of day, identity and manner. */
export const SPECIFICS = `red, blue, green, yellow, black, white, gold, silver, copper, iron, steel,
  coal, wooden, plastic, morning, afternoon, evening, night, male, female, elderly, teenage,
  pregnant, armed, unarmed, drunk, masked, homeless, wealthy, illegal, illegally, stolen,
  accidentally, deliberately, secretly, unanimously, voluntarily, temporarily, permanently`;
