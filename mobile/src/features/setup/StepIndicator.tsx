import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";

interface StepIndicatorProps {
  stepNames: readonly string[];
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

export function StepIndicator({ stepNames, stepIndex, onSelect }: StepIndicatorProps): ReactNode {
  return (
    <View role="tablist" className="flex-1 flex-row items-center gap-1.5 pl-1 pr-3">
      {stepNames.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          label={`Step ${index + 1}: ${name}`}
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          className="h-11 flex-1 justify-center"
        >
          <View className={`h-1 rounded-full ${index <= stepIndex ? "bg-primary" : "bg-border"}`} />
        </Touchable>
      ))}
      <Text variant="caption" color="textMuted" className="pl-2">
        {stepIndex + 1} of {stepNames.length}
      </Text>
    </View>
  );
}
