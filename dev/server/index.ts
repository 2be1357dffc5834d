import { initializeApp } from "firebase-admin/app";
import { readOptionOverrides } from "../../functions/src/createAdapters";
import { createFunctions } from "../../functions/src/createFunctions";
import { createDevelopmentAdapters } from "./adapters";
import { SINGLE_CLIENT_LIMITS } from "./environment";
import { createSimulateBilling } from "./simulateBilling";

initializeApp();

const adapters = createDevelopmentAdapters(process.env);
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
