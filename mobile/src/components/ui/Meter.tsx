import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";

/** A decorative bar filled to `ratio` (0 to 1); the text beside it states the value. */
export function Meter({
  ratio,
  accent = "primary",
  trackClassName = "bg-border",
}: {
  ratio: number;
  accent?: Accent;
  trackClassName?: string;
}): ReactNode {
  const backgroundColor = useColors()[accent];
  return (
    <View aria-hidden className={`h-[5px] overflow-hidden rounded-full ${trackClassName}`}>
      <View
        className="h-full rounded-full opacity-90"
        style={{ width: `${Math.min(1, ratio) * 100}%`, backgroundColor }}
      />
    </View>
  );
}
