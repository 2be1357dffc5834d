import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { goBack } from "../../navigation";
import { RegionPicker } from "../setup/RegionPicker";
import { PreferenceEditor } from "./PreferenceEditor";
import { useSaveSettings, useSetting } from "./useSettings";

export function RegionScreen(): ReactNode {
  const navigation = useNavigation();
  const savedRegionCode = useSetting("regionCode");
  const saveSettings = useSaveSettings();

  async function saveRegion(regionCode: string | null): Promise<void> {
    const isSaved = await saveSettings({ regionCode });
    // A double tap, or Back during the save, must not close a second screen.
    if (isSaved && navigation.isFocused()) goBack();
  }

  return (
    <PreferenceEditor
      title="Region"
      description="For local news and the weather."
      headerAction={
        savedRegionCode !== null && (
          <Button
            variant="link"
            size="small"
            label="Remove region"
            className="mr-3"
            onPress={() => void saveRegion(null)}
          />
        )
      }
    >
      <RegionPicker
        regionCode={savedRegionCode}
        onChange={(regionCode) => void saveRegion(regionCode)}
      />
    </PreferenceEditor>
  );
}
