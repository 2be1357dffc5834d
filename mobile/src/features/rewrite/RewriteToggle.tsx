import type { Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Tooltip } from "../../components/ui/Tooltip";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";
import { FAILURE_NOTICES } from "./failureNotices";
import type { RewriteFailure } from "./fetchRewrite";
import { ToggleMark } from "./ToggleMark";
import { useSelectVersion } from "./useSelectVersion";
import type { StoryVersionState } from "./useStoryVersion";

const SPOKEN_HINT = "Switches this story between the original and wording that suits your mood";

/** The card's note cannot announce itself: it would do so each time it scrolled into view. */
function announceFailure(failure: RewriteFailure): void {
  AccessibilityInfo.announceForAccessibility(FAILURE_NOTICES[failure].title);
}

/** The "C" button of a story card. */
export function RewriteToggle({
  article,
  state,
}: {
  article: Article;
  state: StoryVersionState;
}): ReactNode {
  const { version, isRewrittenSelected, disabledReason } = state;
  const { selectOriginal, selectRewritten } = useSelectVersion(article, announceFailure);
  const isGenerating = version.status === "generating";

  function toggleVersion(): void {
    playHaptic("selection");
    if (isRewrittenSelected) selectOriginal();
    else selectRewritten();
  }

  return (
    // The key closes an open tooltip when the list recycles this card for another story.
    <Tooltip key={article.id} text={disabledReason}>
      <Touchable
        role="switch"
        label="Adjust tone"
        aria-checked={isRewrittenSelected}
        aria-busy={isGenerating}
        accessibilityHint={disabledReason ?? SPOKEN_HINT}
        disabled={disabledReason !== null}
        onPress={toggleVersion}
        className={disabledReason === null ? "" : "opacity-40"}
      >
        <ToggleMark isOn={isRewrittenSelected} isBusy={isGenerating} />
      </Touchable>
    </Tooltip>
  );
}
