import type { QuotaKind } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Meter } from "../../components/ui/Meter";
import { Text } from "../../components/ui/Text";
import { useSession } from "../../session/SessionContext";
import { useOpenPaywall, useTier, useUsage } from "../paywall/useEntitlement";

const TIER_STYLES = {
  free: { title: "Free plan", action: "Upgrade", backgroundClass: "bg-primaryMuted" },
  premium: { title: "Premium plan", action: "Manage", backgroundClass: "bg-accentAmberMuted" },
};

export function PlanCard(): ReactNode {
  const { email } = useSession();
  const openPaywall = useOpenPaywall();
  const { title, action, backgroundClass } = TIER_STYLES[useTier()];
  return (
    <View className={`gap-3.5 rounded-card p-4 ${backgroundClass}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="grow basis-32 gap-0.5">
          <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
        <Button size="small" label={action} onPress={() => openPaywall("settings")} />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2.5">
        <UsageMeter kind="rewrite" label="Rewrites today" />
        <UsageMeter kind="narration" label="Narrations" />
      </View>
    </View>
  );
}

function UsageMeter({ kind, label }: { kind: QuotaKind; label: string }): ReactNode {
  const usage = useUsage(kind);
  // After premium expires, the day's count can exceed the free limit.
  const usedCount = usage ? usage.limit - usage.remainingCount : 0;
  const countText = usage && `${usedCount} of ${usage.limit}`;
  return (
    <View
      accessible
      aria-label={`${label}: ${countText ?? "not loaded yet"}`}
      className="min-w-[46%] max-w-full grow gap-1.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" color="textMuted" className="shrink">
          {label}
        </Text>
        <Text variant="captionStrong">{countText ?? "–"}</Text>
      </View>
      <Meter ratio={usage ? usedCount / usage.limit : 0} trackClassName="bg-text/15" />
    </View>
  );
}
