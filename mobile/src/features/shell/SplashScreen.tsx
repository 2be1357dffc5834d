import type { ReactNode } from "react";
import { View } from "react-native";
import { Logo } from "../../components/brand/Logo";

/** Matches the native splash screen, so that the handover is invisible. */
export function SplashScreen(): ReactNode {
  return (
    <View
      aria-label="Softspoken is opening"
      className="flex-1 items-center justify-center bg-background"
    >
      <Logo width={162} />
    </View>
  );
}
