import {
  countWords,
  DURATION_HEADER,
  MAX_NARRATION_WORD_COUNT,
  NARRATORS,
  type NarrateRequest,
} from "@softspoken/domain";
import type { ServerContext } from "../context";
import { getEntitlement } from "../entitlement/getEntitlement";
import { runWithQuota } from "../entitlement/quota";
import { HttpError } from "../http/HttpError";
import { BinaryResponse, type Reader } from "../http/types";
import { splitSpeechPassages } from "./speechPassages";
import { synthesizeNarration } from "./synthesizeNarration";

export async function narrateText(
  context: ServerContext,
  { narratorId, text }: NarrateRequest,
  reader: Reader,
): Promise<BinaryResponse> {
  const options = context.options.narration;
  if (countWords(text) > MAX_NARRATION_WORD_COUNT || text.length > options.maxTextLength) {
    throw new HttpError(
      "text_too_long",
      `text exceeds ${MAX_NARRATION_WORD_COUNT} words or ${options.maxTextLength} characters`,
    );
  }
  const passages = splitSpeechPassages(text, options.maxPassageLength);
  if (passages.length === 0) throw new HttpError("invalid_request", "text has no words to speak");

  if (NARRATORS[narratorId].premiumOnly) {
    const { tier } = await getEntitlement(context, {}, reader);
    if (tier !== "premium") {
      throw new HttpError("premium_required", `narrator ${narratorId} requires premium`);
    }
  }

  const synthesizer = await context.getSpeechSynthesizer();
  const { value: audio } = await runWithQuota(
    context,
    reader,
    { kind: "narration", requestParts: [narratorId, text] },
    async () => ({
      value: await synthesizeNarration(synthesizer, passages, narratorId, options),
      isChargeable: true,
    }),
  );
  return new BinaryResponse(audio.bytes, "audio/mpeg", {
    [DURATION_HEADER]: audio.durationSec.toFixed(2),
  });
}
