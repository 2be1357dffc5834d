import { DAILY_LIMITS, NARRATORS } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "../../components/ui/ListGroup";
import { Text } from "../../components/ui/Text";

const narrators = Object.values(NARRATORS);

const ROWS = [
  {
    label: "Rewrites a day",
    free: DAILY_LIMITS.free.rewrite,
    premium: DAILY_LIMITS.premium.rewrite,
  },
  {
    label: "Narrations a day",
    free: DAILY_LIMITS.free.narration,
    premium: DAILY_LIMITS.premium.narration,
  },
  {
    label: "Narrators",
    free: narrators.filter((narrator) => !narrator.premiumOnly).length,
    premium: `All ${narrators.length}`,
  },
];

const FREE_COLUMN_CLASS = "w-1/5 text-center";
const PREMIUM_COLUMN_CLASS = "w-[30%] text-center";

export function LimitsTable(): ReactNode {
  return (
    <ListGroup>
      <View aria-hidden className="flex-row justify-end pb-2.5 pt-3.5">
        <Text
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          className={FREE_COLUMN_CLASS}
        >
          Free
        </Text>
        <Text
          variant="overline"
          color="primary"
          maxFontSizeMultiplier={1.2}
          className={PREMIUM_COLUMN_CLASS}
        >
          Premium
        </Text>
      </View>
      {ROWS.map(({ label, free, premium }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${free} on Free, ${premium} on Premium`}
          className="flex-row items-center py-3"
        >
          <Text variant="bodyMedium" maxFontSizeMultiplier={1.5} className="flex-1">
            {label}
          </Text>
          <Text color="textMuted" className={FREE_COLUMN_CLASS}>
            {free}
          </Text>
          <Text variant="bodyStrong" color="primary" className={PREMIUM_COLUMN_CLASS}>
            {premium}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
