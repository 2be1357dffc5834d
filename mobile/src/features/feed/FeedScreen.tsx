import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState, type ReactNode } from "react";
import {
  RefreshControl,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSession } from "../../session/SessionContext";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { useActiveMood } from "../history/useActiveMood";
import { ToggleHint } from "../rewrite/ToggleHint";
import { FeedBanner } from "./FeedBanner";
import { FeedEmptyState } from "./FeedEmptyState";
import { FeedHeader } from "./FeedHeader";
import { getRowKey, getRowType, type FeedRow } from "./feedRows";
import { FeedRowView } from "./FeedRowView";
import type { FeedTab } from "./feedSnapshot";
import { FeedTabs } from "./FeedTabs";
import { NewStoriesButton } from "./NewStoriesButton";
import { useFeedContent } from "./useFeedContent";
import { usePinnedTabs } from "./usePinnedTabs";

/** Lets the last row scroll clear of the "Show new stories" button. */
const LIST_BOTTOM_PADDING = 32;

export function FeedScreen(): ReactNode {
  const { lockStoryOrder, refreshFeed } = useSession().feed.getState();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const accent = getMoodAccent(useActiveMood()?.preset ?? null);
  const skyColor = colors[`${accent}Muted`];

  const [tab, setTab] = useState<FeedTab>("forYou");
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const { areTabsPinned, getPinnedOffset, handleHeaderLayout, updateScrollOffset } =
    usePinnedTabs();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const content = useFeedContent(tab);
  useScrollToTop(listRef);

  const scrollToTop = useCallback(() => listRef.current?.scrollToTop({ animated: true }), []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    lockStoryOrder();
    updateScrollOffset(nativeEvent);
  }

  function selectPinnedTab(selectedTab: FeedTab): void {
    if (selectedTab === tab) return;
    setTab(selectedTab);
    listRef.current?.scrollToOffset({ offset: getPinnedOffset(), animated: false });
  }

  async function handlePullToRefresh(): Promise<void> {
    setIsPullRefreshing(true);
    await refreshFeed();
    setIsPullRefreshing(false);
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {/* Shows behind the status bar, and behind the list while it is pulled down. */}
      {!areTabsPinned && (
        <View className="absolute inset-x-0 top-0 h-1/2" style={{ backgroundColor: skyColor }} />
      )}
      <View className="flex-1">
        <FlashList
          ref={listRef}
          testID="feed-list"
          data={content.rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={({ item }) => (
            <FeedRowView row={item} mutedCount={content.mutedCount} scrollToTop={scrollToTop} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: LIST_BOTTOM_PADDING,
            backgroundColor: colors.background,
          }}
          onTouchStart={lockStoryOrder}
          onScroll={handleScroll}
          refreshControl={
            <RefreshControl
              refreshing={isPullRefreshing}
              onRefresh={() => void handlePullToRefresh()}
              tintColor={colors[accent]}
              colors={[colors[accent]]}
              progressBackgroundColor={colors.surface}
            />
          }
          ListHeaderComponent={
            <>
              <FeedHeader accent={accent} onLayout={handleHeaderLayout} />
              <View aria-hidden={areTabsPinned}>
                <FeedTabs tab={tab} onChange={setTab} />
              </View>
              {content.rows.length > 0 && (
                <>
                  <FeedBanner isLoaded={content.isLoaded} />
                  <ToggleHint />
                </>
              )}
            </>
          }
          ListEmptyComponent={
            <View className="grow px-gutter pb-3">
              <FeedEmptyState content={content} />
            </View>
          }
        />
        {/* FlashList's sticky header would leave two copies of the tabs for a screen reader. */}
        {areTabsPinned && (
          <View testID="pinned-tabs" className="absolute inset-x-0 top-0 border-b border-border">
            <FeedTabs tab={tab} onChange={selectPinnedTab} />
          </View>
        )}
        <NewStoriesButton scrollToTop={scrollToTop} />
      </View>
    </View>
  );
}
