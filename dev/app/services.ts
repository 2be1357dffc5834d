import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from "firebase/auth";
import { Platform } from "react-native";
import { device } from "../../mobile/src/services/device";
import { documents } from "../../mobile/src/services/documents";
import { createAuthService } from "../../mobile/src/services/firebaseAuth";
import { createFunctionsClient } from "../../mobile/src/services/functionsClient";
import type { Services } from "../../mobile/src/services/types";
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../addresses";
import { SAMPLE_HISTORY_DISPLAY_NAME } from "../testLogins";
import { createDevelopmentAudio } from "./audio/developmentAudio";
import { createFakeBilling } from "./billing/fakeBilling";
import { browserDevice, browserDocuments } from "./browserServices";
import { seedSampleHistory } from "./history/seedSampleHistory";

const isBrowser = Platform.OS === "web";

/** The backend runs on the computer that served this bundle. */
const bundleHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const host = !bundleHost || bundleHost === "localhost" ? LOOPBACK_HOST : bundleHost;

const firebaseAuth = initializeAuth(initializeApp({ apiKey: "emulator", projectId: PROJECT_ID }), {
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
});
connectAuthEmulator(firebaseAuth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
const auth = createAuthService(firebaseAuth);

async function signInWithToken(customToken: string): Promise<string> {
  const uid = await auth.signInWithToken(customToken);
  if (firebaseAuth.currentUser?.displayName === SAMPLE_HISTORY_DISPLAY_NAME) {
    await seedSampleHistory(AsyncStorage, uid);
  }
  return uid;
}

const audio = createDevelopmentAudio();

export const AudioHost = audio.AudioHost;

export const services: Services = {
  auth: { ...auth, signInWithToken },
  functions: createFunctionsClient(getFunctionsUrl(host), () => device.getLocale().timeZone),
  storage: AsyncStorage,
  device: isBrowser ? browserDevice : device,
  documents: isBrowser ? browserDocuments : documents,
  get audioPlayer() {
    return audio.getAudioPlayer();
  },
  audioFiles: audio.audioFiles,
  createBilling: createFakeBilling,
};
