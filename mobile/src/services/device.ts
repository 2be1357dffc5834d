import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { openBrowserAsync } from "expo-web-browser";
import { Appearance, AppState, Linking, Share } from "react-native";
import type { Device } from "./types";

export const device: Device = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      country: locale.regionCode,
      timeZone: calendar.timeZone,
      temperatureUnit: locale.temperatureUnit ?? "celsius",
      uses24HourClock: calendar.uses24hourClock ?? false,
    };
  },

  createId: randomUUID,

  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  observeConnection(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    // After a failure the app counts as online until the first change.
    getNetworkStateAsync().then(reportState, () => undefined);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },

  // "inactive" counts as the foreground: iOS reports it while Control Centre covers the app.
  observeForeground(listener) {
    listener(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },

  async openUrl(url) {
    if (/^https?:/.test(url)) await openBrowserAsync(url);
    else await Linking.openURL(url);
  },

  async shareUrl(url) {
    await Share.share({ message: url });
  },

  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
};
