import { NARRATOR_IDS, type NarratorId } from "@softspoken/domain";
import { readFile } from "node:fs/promises";
import { afterAll, describe, expect, it } from "vitest";
import { createSpeechSynthesizer } from "../../../functions/src/narration/speechSynthesizer";
import { decodeMp3 } from "../../../functions/src/narration/test/mp3Fixtures";
import { startSpeechServer } from "./startSpeechServer";

const server = await startSpeechServer();
afterAll(() => server.close());

function synthesizeSpeech(text: string, narratorId: NarratorId = "wren", config = server.config) {
  const { signal } = new AbortController();
  return createSpeechSynthesizer(config).synthesizeSpeech(text, narratorId, signal);
}

describe("the speech stand-in", () => {
  it("speaks in four different voices", async () => {
    const files = await Promise.all(NARRATOR_IDS.map((id) => synthesizeSpeech("Hello there.", id)));
    expect(new Set(files.map((file) => file.toString("hex"))).size).toBe(4);
  });

  it.each(NARRATOR_IDS)("speaks ten words audibly in 2 to 5 seconds as %s", async (narratorId) => {
    const text = "The old bridge opened to traffic again on Monday morning.";
    const { durationSec, samples } = await decodeMp3(await synthesizeSpeech(text, narratorId));
    expect(Math.abs(durationSec - 3.5)).toBeLessThan(1.5);
    expect(samples.some((sample) => sample > 0.1)).toBe(true);
  });

  it("speaks typographic text like its ASCII form", async () => {
    const typographic = await synthesizeSpeech("José’s café cost £2 million");
    const ascii = await synthesizeSpeech("Jose's cafe cost 2 million pounds");
    expect(typographic.length).toBe(ascii.length);
  });

  it("returns audio for text in a script that flite cannot read", async () => {
    expect((await decodeMp3(await synthesizeSpeech("橋が再開。"))).durationSec).toBeGreaterThan(0);
  });

  it("rejects an unknown voice", async () => {
    const config = { ...server.config, voices: { ...server.config.voices, wren: "unknown" } };
    await expect(synthesizeSpeech("Hello.", "wren", config)).rejects.toThrow("status 400");
  });
});

describe("the bundled previews", () => {
  it.each(NARRATOR_IDS)("has about five seconds of %s", async (narratorId) => {
    const url = new URL(`../../../mobile/assets/previews/${narratorId}.mp3`, import.meta.url);
    const { durationSec } = await decodeMp3(await readFile(url));
    expect(Math.abs(durationSec - 5)).toBeLessThan(1.5);
  });
});
