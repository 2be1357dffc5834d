/** How firmly people are told to act, from the weakest wording to the strongest. */
export const INSTRUCTION_STRENGTHS = [
  `invite*, welcome to, free to, may wish, might wish, may want, might want, may like, might like,
    can choose, may choose, if they wish, if you wish, if they like, if you like, if they want,
    if you want, optional, consider, suggest*`,
  `should, urge*, advise*, advice, warn*, recommend*, encourage*, asked, asking, asks`,
  `must, ordered, ordering, orders, order to, required, mandatory, compulsory, have to, has to,
    had to, instruct*, forced`,
];

/** Actions that protect people. */
export const PROTECTIVE_ACTIONS = `evacuate*, evacuation*, leave*, flee*, shelter*, stay*, avoid*,
  boil*, isolate*, quarantine*, wear*, keep* away, keep* out, keep* clear, take cover, higher ground,
  stop using, stop taking, throw* away, discard*, seek* medical`;
