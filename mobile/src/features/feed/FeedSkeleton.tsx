import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { Card } from "../../components/ui/Card";
import { Skeleton } from "../../components/ui/Skeleton";

const TITLE_WIDTHS: DimensionValue[][] = [
  ["96%", "64%"],
  ["88%", "46%"],
  ["94%", "72%"],
];

export function FeedSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading your stories" className="gap-3">
      {TITLE_WIDTHS.map((titleWidths, index) => (
        <Card key={index} className="gap-4 p-[18px]">
          <Skeleton lineWidths={["44%"]} lineHeight={10} />
          <Skeleton lineWidths={titleWidths} lineHeight={16} />
          <Skeleton lineWidths={["100%", "58%"]} lineHeight={10} />
          <View className="flex-row items-center gap-3">
            {["intensity", "tone", "load"].map((bar) => (
              <View key={bar} className="flex-1">
                <Skeleton lineWidths={["100%"]} lineHeight={5} />
              </View>
            ))}
            <Skeleton lineWidths={[44]} lineHeight={44} />
          </View>
        </Card>
      ))}
    </View>
  );
}
