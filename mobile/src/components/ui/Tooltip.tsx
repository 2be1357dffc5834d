import { useEffect, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./Text";

const VISIBLE_DURATION_MS = 3000;

interface TooltipProps {
  /** Why the control in `children` is disabled; null while it is enabled. */
  text: string | null;
  /** The edge of the control that the bubble lines up with. */
  align?: "start" | "end";
  className?: string;
  children: ReactNode;
}

/** Explains a disabled control when it is tapped. Screen readers get the control's own hint. */
export function Tooltip({ text, align = "end", className, children }: TooltipProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return (
    <View className={className}>
      {children}
      {text !== null && (
        <Pressable
          aria-hidden
          testID="tooltip-target"
          onPress={() => setIsVisible(true)}
          className="absolute inset-0"
        />
      )}
      {text !== null && isVisible && (
        <View
          className={`pointer-events-none absolute bottom-full w-64 pb-2 ${align === "end" ? "right-0 items-end" : "left-0 items-start"}`}
        >
          <View role="tooltip" className="rounded-small bg-text px-3 py-2">
            <Text variant="smallMedium" color="background">
              {text}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
