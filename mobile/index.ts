import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { createElement } from "react";
import { AppRoot } from "./src/AppRoot";
import { audioFiles } from "./src/services/audio/audioFiles";
import { getAudioPlayer } from "./src/services/audio/audioPlayer";
import { readAppConfig } from "./src/services/config";
import { device } from "./src/services/device";
import { documents } from "./src/services/documents";
import { createAuthService } from "./src/services/firebaseAuth";
import { createFunctionsClient } from "./src/services/functionsClient";
import { createServerBilling } from "./src/services/serverBilling";
import type { Services } from "./src/services/types";

const config = readAppConfig();
const firebaseApp = initializeApp({
  apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const services: Services = {
  auth: createAuthService(
    initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  ),
  functions: createFunctionsClient(
    config.EXPO_PUBLIC_FUNCTIONS_URL,
    () => device.getLocale().timeZone,
  ),
  storage: AsyncStorage,
  device,
  documents,
  get audioPlayer() {
    return getAudioPlayer();
  },
  audioFiles,
  createBilling: createServerBilling,
};

registerRootComponent(() => createElement(AppRoot, { services }));
