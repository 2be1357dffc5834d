import { MAX_INTEREST_COUNT, SECTION_IDS, SECTION_NAMES, type SectionId } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";

const SECTION_ICONS: Record<SectionId, IconName> = {
  world: "earth-outline",
  politics: "business-outline",
  business: "briefcase-outline",
  technology: "hardware-chip-outline",
  science: "flask-outline",
  health: "fitness-outline",
  environment: "leaf-outline",
  culture: "color-palette-outline",
  sport: "football-outline",
  travel: "airplane-outline",
  food: "restaurant-outline",
  "good-news": "sunny-outline",
};

interface InterestPickerProps {
  interests: readonly SectionId[];
  onChange: (interests: SectionId[]) => void;
}

export function InterestPicker({ interests, onChange }: InterestPickerProps): ReactNode {
  function toggleInterest(sectionId: SectionId): void {
    const nextInterests = interests.includes(sectionId)
      ? interests.filter((id) => id !== sectionId)
      : [...interests, sectionId];
    if (nextInterests.length > MAX_INTEREST_COUNT) {
      playHaptic("failed");
      showToast(
        `You can keep up to ${MAX_INTEREST_COUNT}. Remove one to add ${SECTION_NAMES[sectionId]}.`,
      );
      return;
    }
    playHaptic("selection");
    onChange(nextInterests);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {SECTION_IDS.map((sectionId) => {
        const isSelected = interests.includes(sectionId);
        const color = isSelected ? "primary" : "text";
        return (
          // The minimum width gives two columns, and one when a large text size needs more room.
          <View key={sectionId} className="min-w-[50%] grow p-1">
            <Touchable
              role="checkbox"
              label={SECTION_NAMES[sectionId]}
              aria-checked={isSelected}
              onPress={() => toggleInterest(sectionId)}
              className={`min-h-14 flex-row items-center gap-2 rounded-control border pl-3 pr-2 py-2 ${isSelected ? "border-primary bg-primaryMuted" : "border-border bg-surface"}`}
            >
              <Icon name={SECTION_ICONS[sectionId]} color={color} />
              <Text variant="smallStrong" color={color}>
                {SECTION_NAMES[sectionId]}
              </Text>
              {isSelected && (
                <View className="absolute right-2 top-1.5">
                  <Icon name="checkmark-circle" size={16} color="primary" />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
