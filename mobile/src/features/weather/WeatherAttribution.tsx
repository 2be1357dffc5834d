import type { ReactNode } from "react";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { Touchable } from "../../components/ui/Touchable";
import { useSession } from "../../session/SessionContext";

const ATTRIBUTION_TEXT = "Weather data by Open-Meteo.com";
const ATTRIBUTION_URL = "https://open-meteo.com/";

/** Open-Meteo's licence (CC BY 4.0) requires this link beside its data. */
export function WeatherAttribution(): ReactNode {
  const { device } = useSession().services;
  const openAttribution = (): void => {
    device.openUrl(ATTRIBUTION_URL).catch(() => showToast("That link couldn’t be opened."));
  };
  return (
    <Touchable
      role="link"
      label={ATTRIBUTION_TEXT}
      onPress={openAttribution}
      className="min-h-11 self-end px-3 pb-5 pt-2"
    >
      <Text variant="caption" className="opacity-80">
        {ATTRIBUTION_TEXT}
      </Text>
    </Touchable>
  );
}
