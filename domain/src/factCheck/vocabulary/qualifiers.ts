/** Words that qualify a statement, so that dropping them changes what it asserts. */
export interface QualifierVocabulary {
  /** Phrases that must be kept, or replaced by one of `equivalents`. */
  markers: string;
  equivalents: string;
  /** Phrases that contain a marker without its meaning. */
  idioms: string;
}

export const NEGATION: QualifierVocabulary = {
  markers: `not, no, never, neither, nobody, none, nothing, fail* to, refuse* to, decline* to,
    unable to, unlikely to`,
  equivalents: `nor, without, non, hardly, barely, scarcely, rarely, little, few, lack*, absence,
    absent, deny*, denial, refuse*, refusal, decline*, fail*, failure, reject*, dismiss*, rule* out,
    stop*, prevent*, avoid*, ban*, bar*, block*, ignore*, skip*, miss*, lose*, cease*, halt*,
    yet to, still to, anything but, far from, short of, rather than, instead of, free of, less than, zero,
    only, nowhere, except, apart from, other than, aside from, exempt*, empty, resist*,
    acquit*, cleared, innocent, exclude*, reluctant, last, wrong, false, impossible, unable, unlikely, unclear, unknown, uncertain, unaware, unsuccessful,
    unsafe, unless, until, pending,
    await*, against, oppose*, doubt*, withhold*, withheld, escape*, out of, off, first, new`,
  idioms: `not only, not just, no doubt, no wonder, no matter, no less, no fewer,
    no more than, not more than, not less than, not least, or not, nothing short of, nothing but,
    none other, never mind, not to mention, no choice but, no option but, if not,
    never before, like never, second to none, not long, not including, not counting`,
};

export const ALLEGATION: QualifierVocabulary = {
  markers: `alleged, allegedly, reportedly, supposedly, purported, purportedly, suspected,
    unconfirmed, unverified, rumoured, rumored, accused of`,
  equivalents: `allege*, allegation*, accuse*, accusation*, claim*, suspect*, suspicion*, said to,
    reported, reports, believed, thought to, apparent, apparently, supposed, rumour*, rumor*,
    charged, charges, possible, not confirmed, not been confirmed, not been verified, according to,
    he says, she says, they say`,
  idioms: `as suspected`,
};

export const UNCERTAINTY: QualifierVocabulary = {
  markers: `may, might, could, possibly, probably, likely, perhaps, potentially, apparently,
    arguably, presumably, seemingly, appear* to, seem* to, expected to, believed to, thought to, feared,
    is considering, are considering`,
  equivalents: `can, would, should, maybe, possible, possibility, potential, probable, likelihood,
    unlikely, apparent, appear*, seem*, look*, expect*, expectation*, anticipate*, predict*,
    project*, forecast*, foresee*, estimate*, believe*, think*, fear*, worry*, concern*, suggest*,
    hint*, imply*, indicate*, signal*, risk*, chance*, threaten*, set to, due, poised, on track,
    on course, plan*, consider*, weigh*, mull*, explore*, think* about, look* at, is to, are to, slated, scheduled, aim*, hope*, able, allow*, if, whether, suspect*, said to, reportedly,
    ability, capable, power to, enable*, deem*, regard*, seen as, viewed as`,
  idioms: `could not, could hardly, could barely, could see, could hear, could be seen, could be heard, could only, you may,
    you might, you could, may as well, might as well`,
};
