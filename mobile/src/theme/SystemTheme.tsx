import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { COLORS, type ColorScheme } from "./colors";
import { Theme } from "./Theme";

interface SystemThemeProps {
  preference: ColorScheme | "system";
  children: ReactNode;
}

/** Applies the reader's theme to the app, the navigator, the status bar and the window. */
export function SystemTheme({ preference, children }: SystemThemeProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  const navigationTheme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    const { background, border, primary, text } = COLORS[scheme];
    return {
      ...base,
      colors: { ...base.colors, background, card: background, border, primary, text },
    };
  }, [scheme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background);
  }, [scheme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Theme scheme={scheme}>{children}</Theme>
    </ThemeProvider>
  );
}
