import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../../components/ui/Icon";
import { IconBadge } from "../../components/ui/IconBadge";
import { Text } from "../../components/ui/Text";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import type { Accent } from "../../theme/colors";

interface SheetHeadingProps {
  icon: IconName;
  accent: Accent;
  title: string;
  children: ReactNode;
}

/** The question or the result at the top of a confirmation sheet. */
export function SheetHeading({ icon, accent, title, children }: SheetHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-2">
      <IconBadge icon={icon} accent={accent} size={48} />
      <Text role="heading" variant="headline" className="pt-2">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}
