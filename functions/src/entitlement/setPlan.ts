import type { Tier } from "@softspoken/domain";
import type { ServerContext } from "../context";
import { getLedgerReference } from "./ledgerStore";

/** Records a plan and keeps today's counters. The caller must have verified the purchase. */
export async function setPlan(
  context: Pick<ServerContext, "getFirestore">,
  uid: string,
  { tier, expiresAt }: { tier: Tier; expiresAt: Date | null },
): Promise<void> {
  await getLedgerReference(context, uid).set({ tier, expiresAt }, { merge: true });
}
