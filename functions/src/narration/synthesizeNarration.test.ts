import { once } from "node:events";
import { setImmediate, setTimeout } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import type { SpeechSynthesizer } from "../adapters";
import { joinMp3 } from "./joinMp3";
import { DEFAULT_NARRATION_OPTIONS } from "./options";
import { synthesizeNarration } from "./synthesizeNarration";
import { createSilence } from "./test/mp3Fixtures";

function runNarration(
  passages: string[],
  synthesizeSpeech: SpeechSynthesizer["synthesizeSpeech"],
  overrides: Partial<typeof DEFAULT_NARRATION_OPTIONS> = {},
) {
  const options = { ...DEFAULT_NARRATION_OPTIONS, ...overrides };
  return synthesizeNarration({ synthesizeSpeech }, passages, "wren", options);
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, "abort");
  throw new Error("aborted");
}

/** Returns a frame whose last byte identifies `passage`. */
function createMarkedFrame(passage: string) {
  return createSilence(1).fill(passage, 383);
}

describe("synthesizeNarration", () => {
  it("keeps the order of passages that finish out of order", async () => {
    const audio = await runNarration(["a", "b", "c"], (passage) =>
      setTimeout(passage === "a" ? 20 : 0, createMarkedFrame(passage)),
    );
    expect(audio).toEqual(joinMp3(["a", "b", "c"].map(createMarkedFrame)));
  });

  it("runs maxConcurrentCallCount calls at a time", async () => {
    const runningCounts: number[] = [];
    let runningCount = 0;
    const synthesizeSpeech = async () => {
      runningCounts.push(++runningCount);
      await setImmediate();
      runningCount--;
      return createSilence(1);
    };
    await runNarration([..."abcdefgh"], synthesizeSpeech, { maxConcurrentCallCount: 3 });
    expect(Math.max(...runningCounts)).toBe(3);
  });

  it("leaves no call running after one fails", async () => {
    const signals: AbortSignal[] = [];
    const narration = runNarration([..."abcdefghijkl"], (passage, _narratorId, signal) => {
      signals.push(signal);
      return passage === "b" ? Promise.reject(new Error("failed")) : rejectOnAbort(signal);
    });
    await expect(narration).rejects.toMatchObject({ code: "upstream_failed" });
    expect(signals.filter(({ aborted }) => !aborted)).toEqual([]);
  });

  it("starts no queued call after the deadline", async () => {
    const startedPassages: string[] = [];
    const narration = runNarration(
      ["a", "b", "c"],
      (passage, _narratorId, signal) => {
        startedPassages.push(passage);
        return rejectOnAbort(signal);
      },
      { timeoutMs: 10, maxConcurrentCallCount: 2 },
    );
    await expect(narration).rejects.toMatchObject({ code: "timeout" });
    await setImmediate();
    expect(startedPassages).toEqual(["a", "b"]);
  });

  describe("at 128 kbit/s", () => {
    const minuteOfAudio = createSilence(2500);
    const narrateMinutes = (minuteCount: number) =>
      runNarration(Array<string>(minuteCount).fill("a"), async () => minuteOfAudio);

    it("fits 32 minutes in a 32 MB response", async () => {
      const { bytes, durationSec } = await narrateMinutes(32);
      expect(durationSec).toBe(32 * 60);
      expect(bytes.length).toBeLessThan(32_000_000);
    });

    it("refuses 33 minutes as text_too_long", async () => {
      await expect(narrateMinutes(33)).rejects.toMatchObject({ code: "text_too_long" });
    });
  });
});
