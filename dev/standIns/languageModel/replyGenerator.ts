import { splitParagraphs } from "@softspoken/domain";
import { createHash } from "node:crypto";
import type { ResolvedBehavior } from "./behavior";
import type { ModelCall } from "./modelCall";
import { rewriteByRules } from "./rewriter/rewriteByRules";

interface Reply {
  content: string;
  finishReason: string;
}

/** Rules cannot judge meaning, so an unscripted review finds nothing. */
const PASSING_REVIEW = JSON.stringify({ problems: [] });

export function createReplyGenerator(behavior: ResolvedBehavior): (call: ModelCall) => Reply {
  const scripts = behavior.scriptedReplies.map((script) => ({
    ...script,
    remainingUseCount: script.maxUseCount ?? Infinity,
  }));
  const attemptCounts = new Map<string, number>();

  /** Depends on the text and its attempt count, so the arrival order of calls changes nothing. */
  function shouldCorrupt(text: string): boolean {
    if (behavior.corruptNumberRate === 0) return false;
    const attemptCount = (attemptCounts.get(text) ?? 0) + 1;
    attemptCounts.set(text, attemptCount);
    const digest = createHash("sha256").update(`${behavior.seed}:${attemptCount}:${text}`).digest();
    return digest.readUInt32BE() / 2 ** 32 < behavior.corruptNumberRate;
  }

  return (call) => {
    const script = scripts.find(
      ({ task, textIncludes, remainingUseCount }) =>
        task === call.task && call.text.includes(textIncludes) && remainingUseCount > 0,
    );
    if (script) {
      script.remainingUseCount--;
      return script;
    }
    if (call.task === "review") return { content: PASSING_REVIEW, finishReason: "stop" };
    const paragraphs = splitParagraphs(call.text).map((paragraph) => {
      const rewrite = rewriteByRules(paragraph, call.mood, call.kind);
      return shouldCorrupt(paragraph) ? corruptFirstNumber(rewrite) : rewrite;
    });
    return { content: paragraphs.join("\n\n"), finishReason: "stop" };
  };
}

/** Replaces the first digit with the next one, from 9 back to 1. */
function corruptFirstNumber(text: string): string {
  return text.replace(/\d/, (digit) => String((Number(digit) % 9) + 1));
}
