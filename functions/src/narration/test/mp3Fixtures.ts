import { MPEGDecoder } from "mpg123-decoder";

/** Decodes with libmpg123, which shares no code with the frame parser under test. */
export async function decodeMp3(bytes: Buffer) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { samplesDecoded, sampleRate, errors, channelData } = decoder.decode(bytes);
  decoder.free();
  return { durationSec: samplesDecoded / sampleRate, errors, samples: channelData[0] ?? [] };
}

/** One 24 ms frame of silence: MPEG 2, 24 kHz, mono, 128 kbit/s. */
export const SILENT_FRAME = Buffer.concat([Buffer.from("fff3c4c0", "hex")], 384);

export function createSilence(frameCount: number): Buffer {
  return Buffer.alloc(SILENT_FRAME.length * frameCount, SILENT_FRAME);
}
