import type { NarratorId } from "@softspoken/domain";
import type { SpeechSynthesizer } from "../adapters";
import { createUpstreamClient } from "../upstream/createUpstreamClient";

export interface SpeechConfig {
  /** Ends in /v1. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** The service's voice name for each narrator. */
  voices: Record<NarratorId, string>;
}

const MAX_RESPONSE_BYTES = 32_000_000;

/** Returns a client of the /v1/audio/speech protocol. It rejects only with an HttpError. */
export function createSpeechSynthesizer(config: SpeechConfig): SpeechSynthesizer {
  const client = createUpstreamClient({
    baseUrl: config.baseUrl,
    bearerToken: config.apiKey,
    maxResponseBytes: MAX_RESPONSE_BYTES,
  });
  return {
    async synthesizeSpeech(text, narratorId, signal) {
      const body = {
        model: config.model,
        input: escapeMarkup(text),
        voice: config.voices[narratorId],
        response_format: "mp3",
      };
      const response = await client.post<Buffer>("audio/speech", body, {
        signal,
        responseType: "arraybuffer",
      });
      return response.data;
    },
  };
}

/**
 * Speech servers interpret commands such as "[pause:1s]" and "<break/>", and the protocol has no
 * escape syntax. In parentheses, the same words are spoken. A comparison such as "x < 5" is kept.
 */
function escapeMarkup(text: string): string {
  return text.replace(/\[|<(?=[\p{L}/|])/gu, "(").replace(/\]|(?<=[\p{L}/|"'])>/gu, ")");
}
