import { describe, expect, it } from "vitest";
import { createMp3Encoder } from "wasm-media-encoders";
import { joinMp3 } from "./joinMp3";
import { createSilence, decodeMp3, SILENT_FRAME } from "./test/mp3Fixtures";

type EncoderSettings = Parameters<Awaited<ReturnType<typeof createMp3Encoder>>["configure"]>[0];

/** The tag of an MPEG 2 mono frame follows 4 header bytes and 9 bytes of side information. */
const TAG_OFFSET = 13;

async function encodeTone(durationSec: number, settings: EncoderSettings) {
  const encoder = await createMp3Encoder();
  encoder.configure(settings);
  const samples = new Float32Array(durationSec * settings.sampleRate).map(
    (_, index) => Math.sin(index / 10) / 2,
  );
  const channels = Array.from({ length: settings.channels }, () => samples);
  return Buffer.concat([encoder.encode(channels).slice(), encoder.finalize()]);
}

function createMetadataFrame(name: string, offset: number) {
  const frame = Buffer.from(SILENT_FRAME);
  frame.write(name, offset);
  return frame;
}

function readXingTag(bytes: Buffer) {
  const tag = bytes.subarray(TAG_OFFSET);
  return {
    name: tag.toString("latin1", 0, 4),
    frameCount: tag.readUInt32BE(8),
    byteCount: tag.readUInt32BE(12),
    seekTable: [...tag.subarray(16, 116)],
  };
}

describe("joinMp3", () => {
  it.each<EncoderSettings>([
    { sampleRate: 8000, channels: 1, bitrate: 8 },
    { sampleRate: 16_000, channels: 1, bitrate: 48 },
    { sampleRate: 24_000, channels: 1, bitrate: 128 },
    { sampleRate: 22_050, channels: 2, vbrQuality: 4 },
    { sampleRate: 44_100, channels: 2, bitrate: 128 },
    { sampleRate: 48_000, channels: 1, vbrQuality: 2 },
  ])("decodes without errors to within 2 percent of durationSec for %j", async (settings) => {
    const parts = await Promise.all([2, 5, 3].map((seconds) => encodeTone(seconds, settings)));
    const { bytes, durationSec } = joinMp3(parts);
    const decoded = await decodeMp3(bytes);
    expect(decoded.errors).toEqual([]);
    expect(decoded.durationSec).toBeGreaterThanOrEqual(10);
    expect(Math.abs(durationSec / decoded.durationSec - 1)).toBeLessThan(0.02);
  });

  it.each([
    ["an ID3v2 tag", Buffer.concat([Buffer.from("ID3\x04\0\0\0\0\x01\x02")], 140), Buffer.of()],
    ["a Xing frame", createMetadataFrame("Xing", TAG_OFFSET), Buffer.of()],
    ["an Info frame", createMetadataFrame("Info", TAG_OFFSET), Buffer.of()],
    ["a VBRI frame", createMetadataFrame("VBRI", 36), Buffer.of()],
    ["an ID3v1 tag", Buffer.of(), Buffer.concat([Buffer.from("TAG")], 128)],
    ["an APE tag", Buffer.of(), Buffer.concat([Buffer.from("APETAGEX")], 64)],
  ])("removes %s from every part", (_name, prefix, suffix) => {
    const part = Buffer.concat([prefix, createSilence(5), suffix]);
    expect(joinMp3([part, part])).toEqual(joinMp3([createSilence(10)]));
  });

  it("declares the whole file's frame count and length at a constant bitrate", () => {
    const { bytes } = joinMp3([createSilence(30), createSilence(70)]);
    const expected = { name: "Info", frameCount: 100, byteCount: bytes.length };
    expect(readXingTag(bytes)).toMatchObject(expected);
  });

  it("maps time to byte position at a variable bitrate", () => {
    const frameAt32Kbps = Buffer.concat([Buffer.from("fff344c0", "hex")], 96);
    const { bytes } = joinMp3([Buffer.alloc(96 * 500, frameAt32Kbps), createSilence(500)]);
    const { name, seekTable } = readXingTag(bytes);
    // The first half of the duration is a fifth of the bytes: 256 / 5 = 51.
    expect([name, seekTable[0], seekTable[50], seekTable[75]]).toEqual(["Xing", 0, 51, 153]);
  });

  it.each([
    ["an empty part", Buffer.of(), "has no audio frames"],
    ["a WAV file", Buffer.concat([Buffer.from("RIFF")], 2000), "is not MP3"],
    ["a truncated part", createSilence(3).subarray(0, -100), "is truncated"],
    ["another sample rate", Buffer.concat([Buffer.from("fff3c8c0", "hex")], 576), "sample rate"],
  ])("rejects %s", (_name, part, message) => {
    expect(() => joinMp3([createSilence(3), part])).toThrow(message);
  });
});
