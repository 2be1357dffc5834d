import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useColors } from "../../theme/Theme";

interface SliderProps extends Omit<NativeSliderProps, "ref"> {
  label: string;
  /** The current value as a screen reader speaks it. */
  valueText: string;
}

/** The library passes props straight to its native view, which ignores the `aria-*` aliases. */
export function Slider({ label, valueText, ...props }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      // This styles a wrapper; in a row, Android's 18 dp slider stretches to the wrapper's height.
      style={{ height: 44, flexDirection: "row" }}
      {...props}
    />
  );
}
