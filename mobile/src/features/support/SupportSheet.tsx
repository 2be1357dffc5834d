import { findHelpline, findRegion, HELPLINE_DIRECTORY_URL } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { FieldError } from "../../components/ui/FieldError";
import { Icon } from "../../components/ui/Icon";
import { IconBadge } from "../../components/ui/IconBadge";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { goBack } from "../../navigation";
import { useServices } from "../../services/ServicesContext";
import { useSetting } from "../settings/useSettings";

export function SupportSheet(): ReactNode {
  const { device } = useServices();
  // The chosen region comes first, since many phones keep a default country setting.
  const country = findRegion(useSetting("regionCode"))?.country ?? device.getLocale().country;
  const helpline = findHelpline(country);
  const [error, setError] = useState<string | null>(null);

  function contactHelpline(scheme: "tel" | "sms", phoneNumber: string): void {
    device
      .openUrl(`${scheme}:${phoneNumber.replaceAll(" ", "")}`)
      .catch(() => setError(`That didn’t open. You can reach ${phoneNumber} from any phone.`));
  }

  function openDirectory(): void {
    device
      .openUrl(HELPLINE_DIRECTORY_URL)
      .catch(() => setError("That didn’t open. Visit findahelpline.com in any browser."));
  }

  return (
    <Sheet
      label="Support"
      onClose={goBack}
      footer={<Button label="Not right now" variant="quiet" onPress={goBack} />}
    >
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconBadge icon="heart-outline" accent="accentTeal" size={48} />
          <Text role="heading" variant="headline" className="flex-1">
            You’re not alone in this
          </Text>
        </View>
        <Text color="textMuted">
          If you’re thinking about suicide or hurting yourself, someone is ready to listen. If
          you’re in danger now, call your local emergency number.
        </Text>

        <View className="flex-row gap-2">
          <Icon name="lock-closed-outline" size={18} color="textMuted" />
          <Text variant="small" color="textMuted" className="flex-1">
            Nobody reads your entries, and nobody has been contacted.
          </Text>
        </View>

        <Card className="mt-1 gap-3 p-4">
          <View className="gap-0.5">
            <Text variant="cardTitle">{helpline?.name ?? "Find a helpline"}</Text>
            <Text variant="small" color="textMuted">
              {helpline
                ? "Confidential, any time of day or night"
                : "Support in your country, by phone, text or chat"}
            </Text>
          </View>
          {helpline && (
            <Button
              label={`Call ${helpline.phoneNumber}`}
              icon="call"
              onPress={() => contactHelpline("tel", helpline.phoneNumber)}
            />
          )}
          {helpline?.acceptsTexts && (
            <Button
              label={`Text ${helpline.phoneNumber}`}
              icon="chatbubble-outline"
              variant="secondary"
              onPress={() => contactHelpline("sms", helpline.phoneNumber)}
            />
          )}
          <Button
            label={helpline ? "Somewhere else? findahelpline.com" : "Open findahelpline.com"}
            variant={helpline ? "link" : "primary"}
            size={helpline ? "small" : "large"}
            onPress={openDirectory}
          />
          {error && <FieldError message={error} />}
        </Card>
      </View>
    </Sheet>
  );
}
