import type { QuotaKind } from "@softspoken/domain";
import { createTestContext, createTestReader } from "../../../test/testServer";
import type { Options } from "../../options";
import { getEntitlement } from "../getEntitlement";
import { getLedgerReference } from "../ledgerStore";
import { runWithQuota } from "../quota";

export const produceChargeable = async () => ({ value: "result", isChargeable: true });
export const produceUnchargeable = async () => ({ value: "result", isChargeable: false });

/** Returns a new reader in London, with a server clock that the test sets. */
export async function createQuotaFixture(quota: Partial<Options["quota"]> = {}) {
  let now = new Date("2027-01-11T12:00:00Z");
  const context = createTestContext({ getCurrentTime: () => now }, { quota });
  const reader = { uid: (await createTestReader()).uid, timeZone: "Europe/London" };

  const runRequest = (
    articleId: string,
    produce = produceChargeable,
    kind: QuotaKind = "rewrite",
  ) => runWithQuota(context, reader, { kind, requestParts: [articleId] }, produce);

  return {
    context,
    reader,
    runRequest,
    setTime: (isoTime: string) => {
      now = new Date(isoTime);
    },
    readEntitlement: () => getEntitlement(context, {}, reader),
    readDocument: async () => (await getLedgerReference(context, reader.uid).get()).data(),
    /** Charges the requests "charged-0" to "charged-<count - 1>". */
    chargeRequests: async (count: number, kind: QuotaKind = "rewrite") => {
      for (let index = 0; index < count; index++) {
        await runRequest(`charged-${index}`, produceChargeable, kind);
      }
    },
    /** Resolves once the request holds its reservation. It keeps running until `finishRequest`. */
    startRequest: (articleId: string) =>
      new Promise<{ finishRequest: () => ReturnType<typeof runRequest> }>((resolve, reject) => {
        const result: ReturnType<typeof runRequest> = runRequest(articleId, async () => {
          await new Promise<void>((resume) => {
            resolve({
              finishRequest: () => {
                resume();
                return result;
              },
            });
          });
          return produceChargeable();
        });
        result.catch(reject);
      }),
  };
}
