import type { NarratorId } from "@softspoken/domain";
import { logger } from "firebase-functions/logger";
import pLimit from "p-limit";
import type { SpeechSynthesizer } from "../adapters";
import { HttpError } from "../http/HttpError";
import type { Options } from "../options";
import { toUpstreamError } from "../upstream/toUpstreamError";
import { joinMp3, type Audio } from "./joinMp3";

/** Synthesizes `passages` concurrently into one MP3. A failure or the deadline aborts every call. */
export async function synthesizeNarration(
  synthesizer: SpeechSynthesizer,
  passages: readonly string[],
  narratorId: NarratorId,
  { timeoutMs, maxConcurrentCallCount, maxAudioBytes }: Options["narration"],
): Promise<Audio> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let byteCount = 0;

  async function synthesizePassage(passage: string): Promise<Buffer> {
    controller.signal.throwIfAborted();
    const part = await synthesizer.synthesizeSpeech(passage, narratorId, controller.signal);
    byteCount += part.length;
    if (byteCount > maxAudioBytes) {
      throw new HttpError("text_too_long", `audio for text exceeds ${maxAudioBytes} bytes`);
    }
    return part;
  }

  try {
    return joinMp3(await pLimit(maxConcurrentCallCount).map(passages, synthesizePassage));
  } catch (error) {
    const failure = controller.signal.aborted
      ? new HttpError("timeout", `narration exceeded the timeout of ${timeoutMs} ms`)
      : toUpstreamError(error);
    logger.warn("Narration failed", { cause: failure.message });
    throw failure;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
