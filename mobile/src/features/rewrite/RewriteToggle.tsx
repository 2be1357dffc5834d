import type { Article } from "@softspoken/domain";
import type { ReactNode } from "react";
import { Tooltip } from "../../components/ui/Tooltip";
import { Touchable } from "../../components/ui/Touchable";
import { playHaptic } from "../../services/haptics";
import { ToggleMark } from "./ToggleMark";
import { useSelectVersion } from "./useSelectVersion";
import { useStoryVersion } from "./useStoryVersion";

const SPOKEN_HINT = "Switches this story between the original and wording that suits your mood";

/** The "C" button of a story card. */
export function RewriteToggle({ article }: { article: Article }): ReactNode {
  const { version, isRewrittenSelected, disabledReason } = useStoryVersion(article);
  const { selectOriginal, selectRewritten } = useSelectVersion(article);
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
