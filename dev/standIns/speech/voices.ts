import type { NarratorId } from "@softspoken/domain";

/** The flite voice of each narrator. */
export const STAND_IN_VOICES: Record<NarratorId, string> = {
  wren: "slt",
  alder: "rms",
  fergus: "awb",
  sol: "kal16",
};
