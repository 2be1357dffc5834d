import { initializeApp } from "firebase-admin/app";
import { createAdapters, readOptionOverrides } from "./createAdapters";
import { createFunctions } from "./createFunctions";
import { FUNCTION_SECRETS } from "./functionSecrets";

initializeApp();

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
} = createFunctions(createAdapters(process.env), {
  ...readOptionOverrides(process.env),
  secrets: FUNCTION_SECRETS,
});
