import { initializeApp } from "firebase-admin/app";
import { createAdapters, readOptionOverrides } from "./createAdapters";
import { createFunctions } from "./createFunctions";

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
  secrets: {
    requestCode: ["SERVER_SECRET", "SMTP_URL"],
    verifyCode: ["SERVER_SECRET"],
    deleteAccount: ["SERVER_SECRET"],
    rewrite: ["SERVER_SECRET", "LANGUAGE_MODEL_API_KEY"],
    narrate: ["SERVER_SECRET", "SPEECH_API_KEY"],
    getWeather: ["WEATHER_API_KEY"],
  },
});
