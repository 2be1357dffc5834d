import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "../../services/haptics";
import { useScheme } from "../../theme/Theme";
import { Text } from "./Text";
import { Tooltip } from "./Tooltip";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Disables the segment and explains why in a tooltip. */
  disabledReason?: string | null;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For many one-word labels: with large text, segments move to a second row. */
  canWrap?: boolean;
}

const SELECTED_CLASSES = { light: "border-border bg-surface", dark: "border-border bg-background" };

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  canWrap = false,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedClass = SELECTED_CLASSES[useScheme()];
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-control bg-surfaceMuted px-1 ${canWrap ? "flex-wrap" : ""}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const { disabledReason = null } = segment;
        return (
          <Tooltip
            key={segment.label}
            text={disabledReason}
            className={canWrap ? "min-w-[52px] grow" : "flex-1"}
          >
            <Touchable
              role="tab"
              label={segment.label}
              aria-selected={isSelected}
              accessibilityHint={disabledReason ?? undefined}
              disabled={disabledReason !== null}
              onPress={() => {
                playHaptic("selection");
                onChange(segment.value);
              }}
              className={`grow py-1 ${disabledReason === null ? "" : "opacity-50"}`}
            >
              <View
                className={`min-h-[38px] grow items-center justify-center rounded-[14px] border px-2 ${isSelected ? selectedClass : "border-transparent"}`}
              >
                <Text
                  variant="smallStrong"
                  color={isSelected ? "text" : "textMuted"}
                  className="text-center"
                >
                  {segment.label}
                </Text>
              </View>
            </Touchable>
          </Tooltip>
        );
      })}
    </View>
  );
}
