import type { Article } from "@softspoken/domain";
import { showToast } from "../../components/ui/Toast";
import { useSession } from "../../session/SessionContext";
import { useOpenUrl } from "../../useOpenUrl";

interface PublisherLinkActions {
  openLink: () => void;
  /** Shares the publisher's address only, never the rewritten text. */
  shareLink: () => void;
}

export function usePublisherLink({ link }: Article): PublisherLinkActions {
  const { device } = useSession().services;
  const openUrl = useOpenUrl();
  return {
    openLink: () => openUrl(link),
    shareLink: () => {
      device.shareUrl(link).catch(() => showToast("That link couldn’t be shared."));
    },
  };
}
