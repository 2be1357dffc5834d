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

export function Slider({ label, valueText, ...props }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      tapToSeek
      aria-label={label}
      aria-valuetext={valueText}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={{ height: 44 }}
      {...props}
    />
  );
}
