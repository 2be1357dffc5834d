import { initializeApp } from "firebase-admin/app";
import type { Adapters } from "../../functions/src/adapters";
import { readConfigValue } from "../../functions/src/config";
import { createAdapters, readOptionOverrides } from "../../functions/src/createAdapters";
import { createFunctions } from "../../functions/src/createFunctions";
import { LOOPBACK_HOST, STAND_INS_URL } from "../addresses";
import { createSampleFeedCatalog } from "../standIns/news/sampleFeedCatalog";
import { createSimulateBilling } from "./simulateBilling";

/** Every development request comes from one address, which the production limits would throttle. */
const SINGLE_CLIENT_LIMITS = {
  maxSendsPerClient: 10_000,
  maxSendsPerEmail: 100,
  maxSendsPerEmailAndClient: 100,
};

const sampleNewsAdapters: Partial<Adapters> = {
  getFeedCatalog: () => Promise.resolve(createSampleFeedCatalog(STAND_INS_URL)),
  getWebClient: async () =>
    (await import("../../functions/src/feed/webClient")).createWebClient({
      userAgent: readConfigValue(process.env, "FEED_USER_AGENT"),
      allowedPrivateAddresses: [LOOPBACK_HOST],
    }),
};

initializeApp();

const adapters = {
  ...createAdapters(process.env),
  ...(process.env.FEED_CATALOG !== "live" && sampleNewsAdapters),
};
const overrides = readOptionOverrides(process.env);

export const {
  requestCode,
  verifyCode,
  deleteAccount,
  getEntitlement,
  feed,
  label,
  rewrite,
  narrate,
  getWeather,
} = createFunctions(adapters, {
  ...overrides,
  auth: { ...overrides.auth, ...SINGLE_CLIENT_LIMITS },
  cors: true,
});

export const simulateBilling = createSimulateBilling(adapters);
