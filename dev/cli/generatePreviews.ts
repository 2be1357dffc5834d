// Writes each narrator's preview with the configured speech service, or else with the stand-in.
import { NARRATORS } from "@softspoken/domain";
import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { z } from "zod";
import { DEFAULT_NARRATION_OPTIONS } from "../../functions/src/narration/options";
import {
  createSpeechSynthesizer,
  type SpeechConfig,
} from "../../functions/src/narration/speechSynthesizer";
import { synthesizeNarration } from "../../functions/src/narration/synthesizeNarration";
import { startSpeechServer } from "../standIns/speech/startSpeechServer";

const ENV_FILE = new URL("../.env", import.meta.url);
const OUTPUT_DIRECTORY = new URL("../../mobile/assets/previews/", import.meta.url);

const requiredSchema = z.string("is required when SPEECH_URL is set").min(1, "must not be empty");
const environmentSchema = z.object({
  SPEECH_URL: z.url(),
  SPEECH_MODEL: requiredSchema,
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_VOICE_WREN: requiredSchema,
  SPEECH_VOICE_ALDER: requiredSchema,
  SPEECH_VOICE_FERGUS: requiredSchema,
  SPEECH_VOICE_SOL: requiredSchema,
});

function readSpeechConfig(): SpeechConfig {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  return {
    baseUrl: environment.SPEECH_URL,
    model: environment.SPEECH_MODEL,
    apiKey: environment.SPEECH_API_KEY,
    voices: {
      wren: environment.SPEECH_VOICE_WREN,
      alder: environment.SPEECH_VOICE_ALDER,
      fergus: environment.SPEECH_VOICE_FERGUS,
      sol: environment.SPEECH_VOICE_SOL,
    },
  };
}

async function writePreviews(config: SpeechConfig): Promise<void> {
  const synthesizer = createSpeechSynthesizer(config);
  // No file is written until all four exist, so a failure cannot leave voices of two services.
  const previews = await Promise.all(
    Object.values(NARRATORS).map(async ({ id, name }) => {
      const passages = [`Hello, I'm ${name}. I'll read you the news, one story at a time.`];
      const audio = await synthesizeNarration(synthesizer, passages, id, DEFAULT_NARRATION_OPTIONS);
      return { id, ...audio };
    }),
  );
  for (const { id, bytes, durationSec } of previews) {
    await writeFile(new URL(`${id}.mp3`, OUTPUT_DIRECTORY), bytes);
    console.log(`${id}.mp3: ${durationSec.toFixed(1)} s, ${config.model}, ${config.voices[id]}`);
  }
}

async function generatePreviews(): Promise<void> {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  if (process.env.SPEECH_URL) return writePreviews(readSpeechConfig());
  const server = await startSpeechServer();
  await writePreviews(server.config).finally(() => server.close());
}

generatePreviews().catch((error: unknown) => {
  console.error(`Previews were not generated. ${String(error)}`);
  process.exitCode = 1;
});
