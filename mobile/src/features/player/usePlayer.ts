import type { NarratorId } from "@softspoken/domain";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../services/ServicesContext";
import { useSession } from "../../session/SessionContext";
import { useTier } from "../paywall/useEntitlement";
import { useSetting } from "../settings/useSettings";
import { findRecord, listStoredNarratorIds } from "./narrationRecords";
import { getSpokenText, type NarrationSource } from "./narrationSource";
import { resolveNarratorId } from "./narrators";
import type { PlayerItem } from "./playerState";

export function usePlayerItem(): PlayerItem | null {
  return useStore(useSession().player, (state) => state.item);
}

/** Returns the narrator who reads to this reader: the chosen one, unless premium has lapsed. */
export function useNarratorId(): NarratorId {
  return resolveNarratorId(useSetting("narratorId"), useTier());
}

interface StoredNarrations {
  storedNarratorIds: NarratorId[];
  /** Whether the last attempt in the reader's voice failed or was interrupted. */
  hasFailed: boolean;
}

export function useStoredNarrations(source: NarrationSource | null): StoredNarrations {
  const records = useStore(useSession().player.getState().library, (state) => state.records);
  const narratorId = useNarratorId();
  const textHash = useTextHash(source && getSpokenText(source));
  if (textHash === null) return { storedNarratorIds: [], hasFailed: false };
  return {
    storedNarratorIds: listStoredNarratorIds(records, textHash),
    hasFailed: findRecord(records, textHash, narratorId)?.status === "failed",
  };
}

/** Returns null until the hash of this `text` is known. */
function useTextHash(text: string | null): string | null {
  const { device } = useServices();
  const [result, setResult] = useState<{ text: string; hash: string } | null>(null);
  useEffect(() => {
    if (text === null) return;
    let isCurrent = true;
    void device.hashText(text).then((hash) => isCurrent && setResult({ text, hash }));
    return () => {
      isCurrent = false;
    };
  }, [device, text]);
  return result?.text === text ? result.hash : null;
}
