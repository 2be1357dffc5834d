import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import type { ColorName } from "../../theme/colors";
import { FAILURE_NOTICES } from "./failureNotices";
import { useRewriteResetText } from "./useRewriteResetText";
import type { StoryVersionState } from "./useStoryVersion";

interface NoteProps {
  icon: IconName;
  color: ColorName;
  text: string;
  numberOfLines?: number;
}

function Note({ icon, color, text, numberOfLines }: NoteProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 pb-1">
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={numberOfLines} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** A component of its own, so that only a card at the limit subscribes to the entitlement. */
function LimitNote(): ReactNode {
  const { icon, title } = FAILURE_NOTICES.limit;
  return <Note icon={icon} color="accentAmber" text={`${title}. ${useRewriteResetText()}`} />;
}

export function CardRewriteNote({ state }: { state: StoryVersionState }): ReactNode {
  const { version, disabledReason } = state;
  switch (version.status) {
    case "original":
      return null;
    case "generating":
      return <Note icon="ellipsis-horizontal" color="textMuted" text="Adjusting the tone…" />;
    case "unchanged":
      return <Note icon="reorder-two" color="textMuted" text="The wording came back unchanged" />;
    case "rewritten": {
      const prefix = version.rewrite.isTitleFallback ? "Headline as written · " : "";
      const text = `${prefix}Tone adjusted for: ${version.mood.name}`;
      return <Note icon="shield-checkmark" color="primary" text={text} numberOfLines={2} />;
    }
    case "failed": {
      if (version.failure === "limit") return <LimitNote />;
      const { icon, title, isRetryable } = FAILURE_NOTICES[version.failure];
      const shouldSuggestRetry =
        isRetryable && version.failure !== "busy" && disabledReason === null;
      const text = shouldSuggestRetry ? `${title}. Tap C to try again.` : title;
      return <Note icon={icon} color="accentAmber" text={text} />;
    }
  }
}
