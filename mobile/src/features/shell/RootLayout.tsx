import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { dismissToasts, ToastHost } from "../../components/ui/Toast";
import { useServices } from "../../services/ServicesContext";
import { AccountContext } from "../../session/AccountContext";
import { createAccountStore } from "../../session/accountStore";
import type { Session } from "../../session/openSession";
import type { ColorScheme } from "../../theme/colors";
import { FONT_ASSETS } from "../../theme/fonts";
import { SystemTheme } from "../../theme/SystemTheme";
import { SplashScreen } from "./SplashScreen";
import { StorageErrorScreen } from "./ErrorScreens";

export function RootLayout(): ReactNode {
  const services = useServices();
  const [accountStore] = useState(() => createAccountStore(services));
  const { status, session, start, stop } = useStore(accountStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const themePreference = useThemePreference(session);
  const isLoading = status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void start();
    // Android can keep the process alive after the reader swipes the app away, but unmounts its views.
    return () => void stop();
  }, [start, stop]);
  useEffect(() => services.device.setColorScheme(themePreference), [services, themePreference]);
  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);
  // A toast may quote, or offer to restore, an entry of the reader who signed out.
  useEffect(() => session?.signal.addEventListener("abort", dismissToasts), [session]);

  function renderContent(): ReactNode {
    if (isLoading) return <SplashScreen />;
    if (status === "failed") return <StorageErrorScreen onRetry={() => void start()} />;
    return (
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(reader)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="welcome" options={{ animation: "fade" }} />
          <Stack.Screen name="code" />
        </Stack.Protected>
      </Stack>
    );
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <AccountContext value={accountStore}>
        <SystemTheme preference={themePreference}>
          {renderContent()}
          <ToastHost />
        </SystemTheme>
      </AccountContext>
    </GestureHandlerRootView>
  );
}

function useThemePreference(session: Session | null): ColorScheme | "system" {
  return useSyncExternalStore(
    (onChange) => session?.settings.subscribe(onChange) ?? (() => undefined),
    () => session?.settings.getState().values.theme ?? "system",
  );
}
