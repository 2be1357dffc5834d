import { z } from "zod";

export const NARRATOR_IDS = ["wren", "alder", "fergus", "sol"] as const;
export const narratorIdSchema = z.enum(NARRATOR_IDS);
export type NarratorId = z.infer<typeof narratorIdSchema>;

export interface Narrator {
  id: NarratorId;
  name: string;
  description: string;
  premiumOnly: boolean;
}

export const NARRATORS: Record<NarratorId, Narrator> = {
  wren: { id: "wren", name: "Wren", description: "Warm and unhurried", premiumOnly: false },
  alder: { id: "alder", name: "Alder", description: "Low and steady", premiumOnly: false },
  fergus: {
    id: "fergus",
    name: "Fergus",
    description: "Soft, a little Scottish",
    premiumOnly: true,
  },
  sol: { id: "sol", name: "Sol", description: "Clear and brisk", premiumOnly: true },
};

export const DEFAULT_NARRATOR_ID: NarratorId = "wren";
