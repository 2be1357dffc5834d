import { useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent } from "react-native";

interface PinnedTabs {
  areTabsPinned: boolean;
  /** The scroll offset at which the tabs reach the top of the list. */
  getPinnedOffset: () => number;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  updateScrollOffset: (event: NativeScrollEvent) => void;
}

/** Tracks whether the header has scrolled away. A hidden screen reports zero sizes, which are ignored. */
export function usePinnedTabs(): PinnedTabs {
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const headerHeight = useRef(Infinity);
  const scrollOffset = useRef(0);

  function updatePinnedState(): void {
    setAreTabsPinned(scrollOffset.current >= Math.floor(headerHeight.current));
  }

  return {
    areTabsPinned,
    getPinnedOffset: () => headerHeight.current,

    handleHeaderLayout({ nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      headerHeight.current = layout.height;
      updatePinnedState();
    },

    updateScrollOffset({ contentOffset, layoutMeasurement }) {
      if (layoutMeasurement.height === 0) return;
      scrollOffset.current = contentOffset.y;
      updatePinnedState();
    },
  };
}
