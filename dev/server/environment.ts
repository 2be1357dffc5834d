import type { Environment } from "../../functions/src/config";
import { LOOPBACK_HOST, PORTS, STAND_INS_URL } from "../addresses";
import { STAND_IN_VOICES } from "../standIns/speech/voices";

/** Points every production adapter at its stand-in. dev/.env overrides these values. */
export const STAND_IN_ENVIRONMENT: Environment = {
  SERVER_SECRET: "development-secret-that-protects-nothing",
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  MAIL_FROM: "Softspoken <hello@example.test>",
  LANGUAGE_MODEL_URL: `${STAND_INS_URL}/v1`,
  LANGUAGE_MODEL_NAME: "rule-based",
  SPEECH_URL: `${STAND_INS_URL}/v1`,
  SPEECH_MODEL: "flite",
  SPEECH_VOICE_WREN: STAND_IN_VOICES.wren,
  SPEECH_VOICE_ALDER: STAND_IN_VOICES.alder,
  SPEECH_VOICE_FERGUS: STAND_IN_VOICES.fergus,
  SPEECH_VOICE_SOL: STAND_IN_VOICES.sol,
  WEATHER_URL: STAND_INS_URL,
  FEED_USER_AGENT: "Softspoken/1.0 (development)",
  FEED_CATALOG: "sample",
};

/** Every development request comes from one address, which the production limits would throttle. */
export const SINGLE_CLIENT_LIMITS = {
  maxSendsPerClient: 10_000,
  maxSendsPerEmail: 100,
  maxSendsPerEmailAndClient: 100,
};
