import {
  findRegion,
  getCountryName,
  searchRegions,
  suggestRegions,
  type Region,
} from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Icon } from "../../components/ui/Icon";
import { ListGroup, SectionLabel } from "../../components/ui/ListGroup";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";
import { useServices } from "../../services/ServicesContext";

interface RegionPickerProps {
  regionCode: string | null;
  onChange: (regionCode: string) => void;
}

export function RegionPicker({ regionCode, onChange }: RegionPickerProps): ReactNode {
  const locale = useServices().device.getLocale();
  const [query, setQuery] = useState("");
  const [suggestions, setSuggestions] = useState<Region[] | null>(null);
  // Only the region held on arrival is pinned, so that rows never move under the reader's thumb.
  const [initialRegion] = useState(() => findRegion(regionCode));
  const matches = searchRegions(query, locale.country);

  function renderGroup(title: string, regions: Region[]): ReactNode {
    return (
      <View role="radiogroup" aria-label={title}>
        <SectionLabel>{title}</SectionLabel>
        <ListGroup>
          {regions.map((region) => (
            <RegionRow
              key={region.code}
              region={region}
              isSelected={region.code === regionCode}
              onSelect={onChange}
            />
          ))}
        </ListGroup>
      </View>
    );
  }

  function renderSuggestions(): ReactNode {
    if (suggestions === null) {
      return (
        <Button
          label="Suggest from my phone’s settings"
          icon="navigate-outline"
          variant="secondary"
          className="mt-3"
          onPress={() => setSuggestions(suggestRegions(locale))}
        />
      );
    }
    if (suggestions.length > 0) return renderGroup("Suggested for your phone", suggestions);
    return (
      <View className="pt-3">
        <Banner
          icon="navigate-outline"
          accent="accentBlue"
          message="Your phone’s settings don’t match a region we cover yet."
        />
      </View>
    );
  }

  function renderResults(): ReactNode {
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          accent="accentBlue"
          title="No region by that name"
          message="Try the nearest large city, or your state or country."
        />
      );
    }
    if (query.trim() !== "") return renderGroup("Matches", matches);
    const otherRegions = matches.filter(
      (region) => !suggestions?.includes(region) && region !== initialRegion,
    );
    return (
      <>
        {initialRegion && renderGroup("Your region", [initialRegion])}
        {renderSuggestions()}
        {renderGroup(
          suggestions?.length || initialRegion ? "Other regions" : "All regions",
          otherRegions,
        )}
      </>
    );
  }

  return (
    <View>
      <TextField
        label="Search regions"
        icon="search-outline"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {renderResults()}
    </View>
  );
}

interface RegionRowProps {
  region: Region;
  isSelected: boolean;
  onSelect: (regionCode: string) => void;
}

function RegionRow({ region, isSelected, onSelect }: RegionRowProps): ReactNode {
  const detail = [region.mainCity, getCountryName(region)]
    .filter((part) => part !== region.name)
    .join(" · ");
  function selectRegion(): void {
    playHaptic("selection");
    Keyboard.dismiss();
    onSelect(region.code);
  }
  return (
    <Touchable
      role="radio"
      label={`${region.name}, ${getCountryName(region)}`}
      aria-checked={isSelected}
      onPress={selectRegion}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      <View className="flex-1">
        <Text variant="bodyMedium" color={isSelected ? "primary" : "text"}>
          {region.name}
        </Text>
        {detail !== "" && (
          <Text variant="small" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "textMuted"}
      />
    </Touchable>
  );
}
