import express, { Router } from "express";
import { describe, expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { createSpeechSynthesizer } from "./speechSynthesizer";

const VOICES = { wren: "voice-w", alder: "voice-a", fergus: "voice-f", sol: "voice-s" };

/** Returns the request that the adapter sends, by way of a server that echoes it. */
async function captureRequest(text: string, apiKey?: string) {
  const router = Router().post("/v1/audio/speech", express.json(), (request, response) => {
    response.json({ body: request.body, authorization: request.get("Authorization") });
  });
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());
  const config = { baseUrl: `${server.url}/v1`, model: "model-1", apiKey, voices: VOICES };
  const { signal } = new AbortController();
  const bytes = await createSpeechSynthesizer(config).synthesizeSpeech(text, "alder", signal);
  return JSON.parse(bytes.toString()) as { body: { input: string }; authorization?: string };
}

describe("createSpeechSynthesizer", () => {
  it("requests MP3 with the configured model, voice and key", async () => {
    expect(await captureRequest("Hello.", "key-1")).toEqual({
      body: { model: "model-1", input: "Hello.", voice: "voice-a", response_format: "mp3" },
      authorization: "Bearer key-1",
    });
  });

  it("sends no Authorization header without a key", async () => {
    expect((await captureRequest("Hello.")).authorization).toBeUndefined();
  });

  it.each([
    ["Wait [pause:1s] here", "Wait (pause:1s) here"],
    ["[safe](/dɛd/)", "(safe)(/dɛd/)"],
    ['<break time="9s"/><laugh>', '(break time="9s"/)(laugh)'],
    ["p < 0.05 and n > 40", "p < 0.05 and n > 40"],
  ])("sends %j as the plain text %j", async (text, expected) => {
    expect((await captureRequest(text)).body.input).toBe(expected);
  });
});
