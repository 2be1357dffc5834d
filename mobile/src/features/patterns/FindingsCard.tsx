import { MIN_FINDING_SAMPLE_SIZE, type PeriodSummary } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { describeFinding } from "./descriptions";

export function FindingsCard({ summary }: { summary: PeriodSummary }): ReactNode {
  const { findings, comparedReflectionCount, days } = summary;

  if (findings.length === 0) {
    return (
      <View className="flex-row items-center gap-3 rounded-card bg-surfaceMuted p-4">
        <Icon name="sparkles-outline" size={22} color="textMuted" />
        <Text variant="small" color="textMuted" className="flex-1">
          Check in, read, then tap Reflect. After {MIN_FINDING_SAMPLE_SIZE} reflections in{" "}
          {days.length} days, you’ll see how stories tend to leave you feeling.
        </Text>
      </View>
    );
  }

  return (
    <View className="flex-row gap-3 rounded-card bg-primaryMuted p-4">
      <Icon name="sparkles-outline" size={24} color="primary" />
      <View className="flex-1 gap-2">
        {findings.map((finding, index) => (
          <Text key={finding.group} variant={index === 0 ? "cardTitle" : "quote"}>
            {describeFinding(finding)}
          </Text>
        ))}
        <Text variant="caption" color="textMuted">
          From {comparedReflectionCount} reflections
        </Text>
      </View>
    </View>
  );
}
