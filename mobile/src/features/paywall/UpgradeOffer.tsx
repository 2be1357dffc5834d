import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import type { PlanId } from "../../services/types";
import { LimitsTable } from "./LimitsTable";
import { PaywallLayout } from "./PaywallLayout";
import { OUTCOME_BANNERS, PLAN_WORDING, REASON_MESSAGES } from "./paywallWording";
import { PlanOption } from "./PlanOption";
import type { PaywallReason } from "./useEntitlement";
import { usePlans } from "./usePlans";
import type { Transaction } from "./useTransaction";

interface UpgradeOfferProps {
  reason: PaywallReason;
  transaction: Transaction;
}

export function UpgradeOffer({ reason, transaction }: UpgradeOfferProps): ReactNode {
  const { pendingKind, outcome, startPurchase, startRestore } = transaction;
  const { status, plans, reloadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>("yearly");
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  function renderPlans(): ReactNode {
    if (status === "loading") {
      return (
        <Card accessible aria-label="Loading the plans" className="p-5">
          <Skeleton lineWidths={["30%", "55%", "40%"]} />
        </Card>
      );
    }
    if (status === "failed") {
      return (
        <Banner
          icon="cloud-offline-outline"
          title="We couldn’t load the plans"
          action={{ label: "Try again", onPress: reloadPlans }}
        />
      );
    }
    if (plans.length === 0) return <Banner {...OUTCOME_BANNERS.unavailable} />;
    return (
      <View role="radiogroup" aria-label="Plan" className="flex-row flex-wrap gap-3">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={pendingKind !== null}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (!selectedPlan) return <Button variant="secondary" label="Stay on Free" onPress={goBack} />;
    const { name, period } = PLAN_WORDING[selectedPlan.id];
    return (
      <>
        <Button
          label={pendingKind === "purchase" ? "Confirming your purchase" : `Continue with ${name}`}
          isLoading={pendingKind === "purchase"}
          isDisabled={pendingKind === "restore"}
          onPress={() => startPurchase(selectedPlan.id)}
        />
        <Text variant="caption" color="textMuted" className="text-center">
          Renews at {selectedPlan.price} each {period}. Cancel any time.
        </Text>
      </>
    );
  }

  return (
    <PaywallLayout
      title="More room for gentler news"
      introduction={REASON_MESSAGES[reason]}
      outcome={outcome}
      headerAction={
        <Button
          variant="quiet"
          size="small"
          label="Restore"
          isLoading={pendingKind === "restore"}
          isDisabled={pendingKind === "purchase"}
          onPress={startRestore}
        />
      }
      footer={renderFooter()}
    >
      <LimitsTable />
      {renderPlans()}
    </PaywallLayout>
  );
}
