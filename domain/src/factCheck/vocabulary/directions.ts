/** Words that say which way an amount moved or differs. */
export const DIRECTIONS = {
  up: `rise*, increase*, grow*, growth, gain*, climb*, jump*, surge*, soar*, spike*, rocket*,
    skyrocket*, raise*, boost*, hike*, lift*, expand*, expansion, widen*, up, upward*, uptick,
    upturn, higher, greater, larger, bigger, above, more, add*`,
  down: `fall*, decrease*, decline*, drop*, dip*, sink*, slide*, slip*, slump*, plunge*, plummet*,
    tumble*, shrink*, cut*, slash*, reduce*, reduction*, lower*, narrow*, down, downward*,
    downturn, smaller, below, less, fewer, dwindle*, diminish*, contraction`,
};
