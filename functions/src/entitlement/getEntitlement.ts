import type { Entitlement } from "@softspoken/domain";
import type { ServerContext } from "../context";
import type { Reader } from "../http/types";
import { toEntitlement } from "./ledger";
import { readLedger } from "./ledgerStore";

export async function getEntitlement(
  context: ServerContext,
  _body: unknown,
  reader: Reader,
): Promise<Entitlement> {
  return toEntitlement(await readLedger(context, reader), context.getCurrentTime());
}
