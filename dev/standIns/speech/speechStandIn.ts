import express, { Router } from "express";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { pool } from "workerpool";
import { z } from "zod";
import type { SynthesizeMp3 } from "./fliteWorker";
import { STAND_IN_VOICES } from "./voices";

interface SpeechBehavior {
  /** A response takes at least `delayMs` plus `delayPerCharacterMs` for each input character. */
  delayMs?: number;
  delayPerCharacterMs?: number;
  /** Responds with this HTTP status instead of audio. */
  status?: number;
}

export interface SpeechStandIn {
  router: Router;
  /** Replaces the current behavior; `{}` restores the default. */
  setBehavior(behavior: SpeechBehavior): void;
  close(): Promise<void>;
}

const MAX_WORKER_COUNT = 4;

const requestSchema = z.object({
  model: z.string().min(1),
  input: z.string().min(1),
  voice: z.enum(Object.values(STAND_IN_VOICES)),
  response_format: z.literal("mp3").optional(),
});

/** Serves POST /v1/audio/speech with the flite synthesizer. Workers start at the first request. */
export function createSpeechStandIn(): SpeechStandIn {
  let behavior: SpeechBehavior = {};
  const typeScriptLoader = createRequire(import.meta.url).resolve("tsx/cjs");
  const workers = pool(fileURLToPath(new URL("fliteWorker.ts", import.meta.url)), {
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    // node:wasi prints an ExperimentalWarning in every worker.
    workerThreadOpts: { execArgv: ["--require", typeScriptLoader, "--no-warnings"] },
  });

  const router = Router().post("/v1/audio/speech", express.json(), async (request, response) => {
    const { data: body, error } = requestSchema.safeParse(request.body);
    if (error) {
      response.status(400).json({ error: { message: z.prettifyError(error) } });
      return;
    }
    const { delayMs = 0, delayPerCharacterMs = 0, status } = behavior;
    const delay = setTimeout(delayMs + delayPerCharacterMs * body.input.length, null, {
      ref: false,
    });
    if (status !== undefined) {
      await delay;
      response.status(status).json({ error: { message: `simulated status ${status}` } });
      return;
    }
    const audio = await workers.exec<SynthesizeMp3>("synthesizeMp3", [body.input, body.voice]);
    await delay;
    response.type("audio/mpeg").end(audio);
  });

  return {
    router,
    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
    },
    close: async () => {
      await workers.terminate();
    },
  };
}
