import { vars } from "nativewind";
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { COLORS, parseHexColor, type Colors, type ColorScheme } from "./colors";

const SchemeContext = createContext<ColorScheme>("light");

function createColorVariables(colors: Colors): Record<string, string> {
  const entries = Object.entries(colors).map(
    ([name, hex]) => [`--${name}`, parseHexColor(hex).join(" ")] as const,
  );
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

/** Gives the color classes and `useColors` below it the values of `scheme`. */
export function Theme({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View style={COLOR_VARIABLES[scheme]} className="flex-1">
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** For SVG and for colors chosen at run time; use a class such as `bg-surface` elsewhere. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}
