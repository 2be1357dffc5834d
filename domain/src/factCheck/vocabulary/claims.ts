/** A rewrite may make one of `claims` only when the original has a claim or a `support` phrase. */
export interface ClaimVocabulary {
  claims: string;
  support: string;
}

export const CERTAINTY: ClaimVocabulary = {
  claims: `proven, proves, proved that, definitely, conclusively, undoubtedly, beyond doubt,
    established that, is certain, are certain, will certainly, guaranteed`,
  support: `prove*, proof, confirm*, confirmation, verify*, certain, certainly, sure, surely, definite,
    definitive, conclusive, doubt, guarantee*, demonstrate*, shows, showed, admit*, acknowledge*`,
};

/** Comforting claims by topic. "Panic" and "danger" are no support: they say the opposite. */
export const REASSURANCES: Record<string, ClaimVocabulary> = {
  noConcern: {
    claims: `no need to, no need for, no cause for, no reason to, no reason for, nothing to worry,
      nothing to fear, nothing to be afraid, nothing to be worried, nothing to be concerned,
      not worry, not to worry, not panic, not be alarmed,
      rest assured, rest easy, take comfort, take heart, breathe easy, breathe easier, reassuring,
      reassuringly, comforting, peace of mind`,
    support: `assure*, reassure*, no need, not need, not have to, not be worried, not concerned,
      not be concerned, no concern, calm, unnecessary, no reason, no cause, comfort*`,
  },
  safety: {
    claims: `is safe, are safe, was safe, were safe, will be safe, now safe, all safe, perfectly safe,
      completely safe, remain* safe, safe and well, safe and sound, out of danger, no danger, no risk, no threat,
      no lasting, unharmed, unhurt, harmless, no one was hurt, nobody was hurt`,
    support: `safe, safely, to safety, unscathed, uninjured, rescued, escaped, no injuries,
      no casualties, no one, nobody, not hurt, not injured, not harm*, no harm, without injury,
      not dangerous, not in danger, not at risk, not pose, not a threat, non toxic`,
  },
  goodHands: {
    claims: `good hands, safe hands, capable hands, best possible care, best of care`,
    support: `hands`,
  },
  recovery: {
    claims: `full recovery, recover fully, fully recover*, speedy recovery, recovering well,
      expected to recover, should recover, will recover, is doing well, are doing well,
      on the mend`,
    support: `recover, recovers, recovered, recovering, mend, stable, pull* through, survive*,
      bounce* back, rebound*, improve*`,
  },
  control: {
    claims: `under control, in hand, well managed, well protected, well equipped, being handled,
      help is on,
      well cared for, well looked after, well prepared, being looked after, being cared for,
      everything possible, everything they can, all they can`,
    support: `in control, controlled, contained, care* for, look* after, prepared, everything,
      on the way, on its way`,
  },
  goodOutcome: {
    claims: `worst is over,
      worst has passed, worst is behind, back to normal, return* to normal, be fine, be okay, be ok,
      be all right, be alright, all is well, all will be well, turn* out well, work* out fine,
      will get better, sure to get, bound to get, sure to improve, bound to improve, things will,
      this will pass, it will pass, shall pass,
      blow* over, should improve, should ease, should settle, should clear, should pass, likely to improve,
      expected to improve, soon be over, soon be resolved, soon improve, end well`,
    support: `recover*, normal, normality, fine, okay, ok, resume*, past the worst, improve*, ease*,
      settle*, resolve*`,
  },
  hope: {
    claims: `there is hope, reason* for hope, reason* to hope, reason* to be hopeful, hopefully,
      room for hope, silver lining, bright side, brighter days, better days, brighter future,
      light at the end, every reason, reason* for optimism, thankfully, fortunately, luckily,
      not alone`,
    support: `hope*, hopeful, optimism, optimistic, luck, lucky, fortunate, thankful, miracle*,
      miraculous, miraculously, mercifully, relief, alone`,
  },
};
