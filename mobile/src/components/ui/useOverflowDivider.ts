import { useState } from "react";
import type { ScrollViewProps } from "react-native";

interface OverflowDivider {
  /** For the footer: a top border that shows only while content scrolls beneath it. */
  dividerClass: string;
  scrollProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
}

export function useOverflowDivider(): OverflowDivider {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return {
    dividerClass: isOverflowing ? "border-t border-border" : "border-t border-transparent",
    scrollProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
