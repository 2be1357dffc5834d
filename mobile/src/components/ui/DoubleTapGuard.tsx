import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not press a
 * control that the first tap brought on screen. Render it as the parent's last child.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View aria-hidden collapsable={false} className="absolute inset-0" />;
}
