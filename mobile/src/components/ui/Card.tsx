import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** A bordered surface. The caller sets the padding. */
export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return (
    <View className={`rounded-card border border-border bg-surface ${className}`} {...props} />
  );
}
