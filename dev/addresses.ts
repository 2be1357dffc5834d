export const PROJECT_ID = "demo-softspoken";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  standIns: 4010,
  smtp: 4025,
  functions: 5001,
  firestore: 8080,
  expo: 8081,
  auth: 9099,
};

export const STAND_INS_URL = `http://${LOOPBACK_HOST}:${PORTS.standIns}`;
export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
