import type { Adapters } from "../../functions/src/adapters";
import { readConfigValue, type Environment } from "../../functions/src/config";
import { createAdapters } from "../../functions/src/createAdapters";
import { LOOPBACK_HOST, STAND_INS_URL } from "../addresses";
import { createSampleFeedCatalog } from "../standIns/news/sampleFeedCatalog";

/** The production adapters, reading the sample news on loopback unless FEED_CATALOG is "live". */
export function createDevelopmentAdapters(environment: Environment): Adapters {
  const adapters = createAdapters(environment);
  if (environment.FEED_CATALOG === "live") return adapters;
  return {
    ...adapters,
    getFeedCatalog: () => Promise.resolve(createSampleFeedCatalog(STAND_INS_URL)),
    getWebClient: async () =>
      (await import("../../functions/src/feed/webClient")).createWebClient({
        userAgent: readConfigValue(environment, "FEED_USER_AGENT"),
        allowedPrivateAddresses: [LOOPBACK_HOST],
      }),
  };
}
