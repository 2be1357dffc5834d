import { onRequest, type HttpsFunction } from "firebase-functions/https";
import { z } from "zod";
import type { Adapters } from "../../functions/src/adapters";
import { getEntitlement } from "../../functions/src/entitlement/getEntitlement";
import { setPlan } from "../../functions/src/entitlement/setPlan";
import { createReaderEndpoint } from "../../functions/src/http/endpoint";
import { resolveOptions } from "../../functions/src/options";

/** Stands in for a store's webhook: grants the caller premium until `expiresAt`, unverified. */
export function createSimulateBilling(adapters: Adapters): HttpsFunction {
  const handleRequest = createReaderEndpoint(
    { ...adapters, options: resolveOptions({}) },
    {
      schema: z.object({ expiresAt: z.iso.datetime() }),
      async handle(context, body, reader) {
        await setPlan(context, reader.uid, {
          tier: "premium",
          expiresAt: new Date(body.expiresAt),
        });
        return getEntitlement(context, body, reader);
      },
    },
  );
  return onRequest({ region: "us-central1", cors: true }, handleRequest);
}
