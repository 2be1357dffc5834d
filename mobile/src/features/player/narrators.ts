import { DEFAULT_NARRATOR_ID, NARRATORS, type NarratorId, type Tier } from "@softspoken/domain";
import type { Accent } from "../../theme/colors";

export const NARRATOR_ACCENTS: Record<NarratorId, Accent> = {
  wren: "accentTeal",
  alder: "accentAmber",
  fergus: "accentBlue",
  sol: "accentRed",
};

export function isNarratorLocked(narratorId: NarratorId, tier: Tier): boolean {
  return NARRATORS[narratorId].premiumOnly && tier !== "premium";
}

/** The setting keeps a premium narrator after a lapse, so that a renewal restores the choice. */
export function resolveNarratorId(chosenId: NarratorId, tier: Tier): NarratorId {
  return isNarratorLocked(chosenId, tier) ? DEFAULT_NARRATOR_ID : chosenId;
}
