import { FlashList } from "@shopify/flash-list";
import { summarizePeriod, type MoodEntry } from "@softspoken/domain";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "../../components/ui/EmptyState";
import { SectionLabel } from "../../components/ui/ListGroup";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";
import { useSession } from "../../session/SessionContext";
import { ChartsCard } from "./ChartsCard";
import { EntryCard } from "./EntryCard";
import { EntryMenu } from "./EntryMenu";
import { FindingsCard } from "./FindingsCard";
import { useToday } from "./useToday";

const PERIODS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
];

/** The check-in returns to the screen under it, and "Save and read" promises the feed. */
function openCheckInOverFeed(): void {
  router.navigate("/");
  router.navigate("/check-in");
}

export function PatternsScreen(): ReactNode {
  const { entries, hasOlderEntries, loadOlderEntries } = useStore(useSession().history);
  const today = useToday();
  const [menuEntry, setMenuEntry] = useState<MoodEntry | null>(null);

  if (entries.length === 0) {
    return (
      <Screen isInTab>
        <PageTitle title="Patterns" />
        <EmptyState
          icon="analytics-outline"
          accent="accentTeal"
          title="Check in a few times to see patterns."
          message="Your moods will appear here beside what you read. Your history stays on this phone."
          action={{ label: "Check in now", onPress: openCheckInOverFeed }}
        />
      </Screen>
    );
  }

  return (
    <Screen isInTab isScrollable={false}>
      <FlashList
        data={entries}
        extraData={today}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.source}
        renderItem={({ item }) => (
          <View className="px-gutter pb-3">
            <EntryCard entry={item} today={today} onPress={setMenuEntry} />
          </View>
        )}
        ListHeaderComponent={<PeriodOverview today={today} />}
        ListFooterComponent={<View className="pb-4">{hasOlderEntries && <Spinner />}</View>}
        // After a failure, the next scroll to the end tries again.
        onEndReached={() => void loadOlderEntries().catch(() => undefined)}
        // Anchoring would scroll a new or restored first entry out of view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {menuEntry && (
        <EntryMenu entry={menuEntry} today={today} onClose={() => setMenuEntry(null)} />
      )}
    </Screen>
  );
}

function PeriodOverview({ today }: { today: string }): ReactNode {
  const { entries, reads } = useStore(useSession().history);
  const [dayCount, setDayCount] = useState(7);
  const summary = useMemo(
    () => summarizePeriod({ entries, reads }, today, dayCount),
    [entries, reads, today, dayCount],
  );

  return (
    <View className="px-gutter pt-2">
      <View className="flex-row flex-wrap items-center gap-x-10 gap-y-2 pb-3">
        <Text role="heading" variant="title">
          Patterns
        </Text>
        <View className="grow basis-40">
          <SegmentedControl
            label="Period"
            segments={PERIODS}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </View>
      <View className="gap-3">
        <FindingsCard summary={summary} />
        <ChartsCard summary={summary} />
      </View>
      <SectionLabel>Check-ins and reflections</SectionLabel>
    </View>
  );
}
