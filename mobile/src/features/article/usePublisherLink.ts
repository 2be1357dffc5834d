import type { Article } from "@softspoken/domain";
import { showToast } from "../../components/ui/Toast";
import { useSession } from "../../session/SessionContext";

interface PublisherLinkActions {
  openLink: () => void;
  /** Shares the publisher's address only, never the rewritten text. */
  shareLink: () => void;
}

export function usePublisherLink({ link }: Article): PublisherLinkActions {
  const { device } = useSession().services;
  return {
    openLink: () => {
      device.openUrl(link).catch(() => showToast("We couldn’t open the publisher’s page."));
    },
    shareLink: () => {
      device.shareUrl(link).catch(() => showToast("We couldn’t share that link."));
    },
  };
}
