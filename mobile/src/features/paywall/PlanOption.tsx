import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";
import type { Plan } from "../../services/types";
import { PLAN_WORDING } from "./paywallWording";

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactNode {
  const { name, period } = PLAN_WORDING[plan.id];
  const detail = plan.id === "yearly" ? `${plan.pricePerMonth} a month` : "Billed monthly";
  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.price} a ${period}`}
      accessibilityHint={detail}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("selection");
        onSelect();
      }}
      className={`min-w-[47%] grow gap-1 rounded-card border-2 px-4 py-3.5 ${isSelected ? "border-primary bg-primaryMuted" : "border-border bg-surface"}`}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="bodyStrong">{name}</Text>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          color={isSelected ? "primary" : "textMuted"}
        />
      </View>
      <Text variant="headline">{plan.price}</Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Touchable>
  );
}
