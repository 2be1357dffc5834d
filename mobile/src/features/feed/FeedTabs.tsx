import type { ReactNode } from "react";
import { View } from "react-native";
import { SegmentedControl, type Segment } from "../../components/ui/SegmentedControl";
import type { FeedTab } from "./feedSnapshot";

const TABS: Segment<FeedTab>[] = [
  { value: "forYou", label: "For you" },
  { value: "local", label: "Local" },
];

interface FeedTabsProps {
  tab: FeedTab;
  onChange: (tab: FeedTab) => void;
}

export function FeedTabs({ tab, onChange }: FeedTabsProps): ReactNode {
  return (
    <View className="bg-background px-gutter pb-3 pt-2">
      <SegmentedControl label="Stories" segments={TABS} value={tab} onChange={onChange} />
    </View>
  );
}
