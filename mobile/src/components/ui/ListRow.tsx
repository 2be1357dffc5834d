import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "../../services/haptics";
import type { Accent } from "../../theme/colors";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 py-2.5";

interface RowContentProps {
  icon: IconName;
  accent?: Accent;
  label: string;
  description?: string;
  value?: string;
}

function RowContent({ icon, accent, label, description, value }: RowContentProps): ReactNode {
  return (
    <>
      <IconBadge icon={icon} accent={accent} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="bodyMedium" className="shrink">
            {label}
          </Text>
          {value && (
            <Text variant="small" color="textMuted" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactNode {
  const label = content.value ? `${content.label}, ${content.value}` : content.label;
  return (
    <Touchable
      label={label}
      accessibilityHint={content.description}
      onPress={() => onPress()}
      className={ROW_CLASS}
    >
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives a larger target than the track alone. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => {
        playHaptic("selection");
        onChange(!isOn);
      }}
      className={ROW_CLASS}
    >
      <RowContent {...content} />
      <View
        className={`w-[50px] rounded-full p-[3px] ${isOn ? "items-end bg-primary" : "items-start bg-textMuted/40"}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Touchable>
  );
}
