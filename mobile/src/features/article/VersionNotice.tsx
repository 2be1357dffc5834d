import type { Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, type BannerProps } from "../../components/ui/Banner";
import { Icon } from "../../components/ui/Icon";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { useTier } from "../paywall/useEntitlement";
import { FAILURE_NOTICES } from "../rewrite/failureNotices";
import { useRewriteResetText } from "../rewrite/useRewriteResetText";
import type { StoryVersionState } from "../rewrite/useStoryVersion";
import { ToneNote } from "./ToneNote";

const GENERATING_TEXT = "Adjusting the tone and checking the facts…";

function NoticeBanner(props: BannerProps): ReactNode {
  return (
    <View className="pb-4 pt-3">
      <Banner {...props} />
    </View>
  );
}

/** As tall as the tone note, so that the text stays in place when the version changes. */
function StatusLine({ leading, text }: { leading: ReactNode; text: string }): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 py-2">
      {leading}
      <Text variant="small" color="textMuted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function GeneratingNotice(): ReactNode {
  useAnnouncement(GENERATING_TEXT);
  return <StatusLine leading={<Spinner />} text={GENERATING_TEXT} />;
}

function LimitNotice({ onUpgrade }: { onUpgrade: () => void }): ReactNode {
  const { icon, title, message } = FAILURE_NOTICES.limit;
  const resetText = useRewriteResetText();
  const action = useTier() === "free" ? { label: "See plans", onPress: onUpgrade } : undefined;
  return (
    <NoticeBanner icon={icon} title={title} message={`${resetText} ${message}`} action={action} />
  );
}

interface VersionNoticeProps {
  article: Article;
  state: StoryVersionState;
  /** The same action as a tap on "Rewritten": it retries, or opens the check-in or the Paywall. */
  onSelectRewritten: () => void;
}

/** Says which version is on screen and, when it is not the rewrite, why. */
export function VersionNotice({
  article,
  state,
  onSelectRewritten,
}: VersionNoticeProps): ReactNode {
  const { version, mood, disabledReason } = state;
  if (disabledReason !== null) {
    const message = `This is the original. ${disabledReason}`;
    return <NoticeBanner icon="cloud-offline-outline" title="Offline" message={message} />;
  }
  if (mood === null) {
    return (
      <NoticeBanner
        icon="leaf-outline"
        accent="primary"
        message="Tell us how you feel, and we can adjust the tone."
        action={{ label: "Check in", onPress: onSelectRewritten }}
      />
    );
  }
  switch (version.status) {
    case "original":
      return (
        <StatusLine
          leading={<Icon name="newspaper-outline" size={16} color="textMuted" />}
          text={`As published by ${article.source}`}
        />
      );
    case "generating":
      return <GeneratingNotice />;
    case "rewritten":
      return <ToneNote articleId={article.id} rewrite={version.rewrite} mood={version.mood} />;
    case "unchanged":
      return (
        <NoticeBanner
          icon="reorder-two"
          accent="accentGray"
          title="The wording came back unchanged"
          message="This is the same as the original, so it didn’t use a rewrite."
        />
      );
    case "failed": {
      if (version.failure === "limit") return <LimitNotice onUpgrade={onSelectRewritten} />;
      const { isRetryable, ...notice } = FAILURE_NOTICES[version.failure];
      const action = isRetryable ? { label: "Try again", onPress: onSelectRewritten } : undefined;
      return <NoticeBanner {...notice} action={action} />;
    }
  }
}
