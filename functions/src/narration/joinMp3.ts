import {
  createInvalidAudioError,
  parseFrameHeader,
  readAudioFrames,
  type Frame,
} from "./mp3Frames";

export interface Audio {
  bytes: Buffer;
  durationSec: number;
}

const SEEK_TABLE_LENGTH = 100;
/** The tag's name, flags, frame count and byte count precede the seek table. */
const SEEK_TABLE_OFFSET = 16;
const HAS_FRAME_COUNT_BYTE_COUNT_AND_SEEK_TABLE = 0b111;

const NO_CHECKSUM_BIT = 1 << 16;
const BITRATE_INDEX_UNIT = 1 << 12;

/**
 * Joins MP3 files without re-encoding. A player takes the duration and seek positions from the
 * first Xing frame it finds, so those of the parts are replaced by one that describes the whole.
 */
export function joinMp3(parts: readonly Buffer[]): Audio {
  const frames = parts.flatMap(readAudioFrames);
  const [firstFrame] = frames;
  if (!firstFrame) throw new RangeError("parts must not be empty");
  const { sampleRate, sampleCount, isMono } = firstFrame;
  if (frames.some((frame) => frame.sampleRate !== sampleRate || frame.isMono !== isMono)) {
    throw createInvalidAudioError("changes sample rate or channel count");
  }
  return {
    bytes: Buffer.concat([
      createXingFrame(firstFrame, frames),
      ...frames.map(({ bytes }) => bytes),
    ]),
    durationSec: (frames.length * sampleCount) / sampleRate,
  };
}

function createXingFrame(firstFrame: Frame, frames: readonly Frame[]): Buffer {
  const { tagOffset } = firstFrame;
  const frame = createEmptyFrame(firstFrame, tagOffset + SEEK_TABLE_OFFSET + SEEK_TABLE_LENGTH);

  const frameOffsets: number[] = [];
  let fileLength = frame.length;
  for (const { frameLength } of frames) {
    frameOffsets.push(fileLength);
    fileLength += frameLength;
  }

  // "Info" declares a constant bitrate, which lets a player compute an exact seek position.
  const isConstantBitrate = frames.every((other) => other.bitrateIndex === firstFrame.bitrateIndex);
  const tag = frame.subarray(tagOffset);
  tag.write(isConstantBitrate ? "Info" : "Xing", "latin1");
  tag.writeUInt32BE(HAS_FRAME_COUNT_BYTE_COUNT_AND_SEEK_TABLE, 4);
  tag.writeUInt32BE(frames.length, 8);
  tag.writeUInt32BE(fileLength, 12);
  // Entry n is the position of n% of the duration, in 256ths of the file.
  for (let index = 1; index < SEEK_TABLE_LENGTH; index++) {
    const offset = frameOffsets[Math.floor((index * frames.length) / SEEK_TABLE_LENGTH)] ?? 0;
    tag.writeUInt8(Math.floor((offset * 256) / fileLength), SEEK_TABLE_OFFSET + index);
  }
  return frame;
}

/** Returns a silent frame in the format of `template`, at a bitrate that gives `minLength` bytes. */
function createEmptyFrame(template: Frame, minLength: number): Buffer {
  let headerBits = (template.bytes.readUInt32BE() | NO_CHECKSUM_BIT) >>> 0;
  while (parseFrameHeader(headerBits).frameLength < minLength) headerBits += BITRATE_INDEX_UNIT;
  const frame = Buffer.alloc(parseFrameHeader(headerBits).frameLength);
  frame.writeUInt32BE(headerBits);
  return frame;
}
