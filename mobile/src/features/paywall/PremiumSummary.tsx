import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { IconBadge } from "../../components/ui/IconBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { useOpenUrl } from "../../useOpenUrl";
import type { TransactionOutcome } from "./entitlementStore";
import { LimitsTable } from "./LimitsTable";
import { PaywallLayout } from "./PaywallLayout";
import { usePremiumExpiry } from "./useEntitlement";

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function PremiumSummary({ outcome }: { outcome: TransactionOutcome | null }): ReactNode {
  const expiresAt = usePremiumExpiry();
  const openUrl = useOpenUrl();
  return (
    <PaywallLayout
      title="More room, every day"
      introduction="Thank you for supporting Softspoken."
      outcome={outcome === "purchased" || outcome === "restored" ? outcome : null}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <ListGroup>
        <View className="flex-row items-center gap-3 py-3.5">
          <IconBadge icon="sunny-outline" accent="accentAmber" />
          <View className="flex-1">
            <Text variant="bodyMedium">Premium plan</Text>
            <Text variant="small" color="textMuted">
              {expiresAt
                ? `Paid until ${format(expiresAt, "d MMMM yyyy")}`
                : "No end date, and nothing to renew"}
            </Text>
          </View>
        </View>
        {expiresAt && (
          <ListRow
            icon="storefront-outline"
            accent="accentGray"
            label="Change or cancel"
            description="In your store’s subscriptions"
            onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
      </ListGroup>
      <LimitsTable />
    </PaywallLayout>
  );
}
