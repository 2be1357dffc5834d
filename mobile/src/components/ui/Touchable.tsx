import { useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import tokens from "../../theme/tokens.json";

interface TouchableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Touchable({ label, role = "button", style, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = {
    opacity: 0.8,
    transform: [{ scale: isMotionReduced ? 1 : tokens.motion.pressScale }],
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
      {...props}
    />
  );
}
