import { HttpError } from "../http/HttpError";

/** The fields of an MPEG audio Layer III frame header. */
export interface FrameHeader {
  sampleRate: number;
  sampleCount: number;
  isMono: boolean;
  bitrateIndex: number;
  frameLength: number;
  /** The offset after the side information, where a Xing or Info tag begins. */
  tagOffset: number;
}

export interface Frame extends FrameHeader {
  bytes: Buffer;
}

const FRAME_HEADER_LENGTH = 4;
const ID3_HEADER_LENGTH = 10;
const VBRI_TAG_OFFSET = 36;

const MPEG1_LAYOUT = {
  sampleCount: 1152,
  bitratesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  sideInfoLengths: { mono: 17, stereo: 32 },
};
const MPEG2_LAYOUT = {
  sampleCount: 576,
  bitratesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  sideInfoLengths: { mono: 9, stereo: 17 },
};
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const VERSIONS = [
  { ...MPEG2_LAYOUT, sampleRates: [11_025, 12_000, 8000] },
  undefined,
  { ...MPEG2_LAYOUT, sampleRates: [22_050, 24_000, 16_000] },
  { ...MPEG1_LAYOUT, sampleRates: [44_100, 48_000, 32_000] },
];

/** Parses a frame's first four bytes as a big-endian integer. Throws if they are not a header. */
export function parseFrameHeader(bits: number): FrameHeader {
  const hasSyncWord = bits >>> 21 === 0x7ff;
  const isLayer3 = ((bits >>> 17) & 0b11) === 0b01;
  const version = VERSIONS[(bits >>> 19) & 0b11];
  const bitrateIndex = (bits >>> 12) & 0b1111;
  const bitrateKbps = version?.bitratesKbps[bitrateIndex];
  const sampleRate = version?.sampleRates[(bits >>> 10) & 0b11];
  if (!hasSyncWord || !isLayer3 || !version || !bitrateKbps || !sampleRate) {
    throw createInvalidAudioError("is not MP3");
  }
  const paddingLength = (bits >>> 9) & 1;
  const isMono = ((bits >>> 6) & 0b11) === 0b11;
  const { sampleCount, sideInfoLengths } = version;
  return {
    sampleRate,
    sampleCount,
    isMono,
    bitrateIndex,
    frameLength: Math.floor((sampleCount * bitrateKbps * 1000) / (8 * sampleRate)) + paddingLength,
    tagOffset: FRAME_HEADER_LENGTH + sideInfoLengths[isMono ? "mono" : "stereo"],
  };
}

/** Returns the audio frames of an MP3 file, without its ID3, APE, Xing, Info and VBRI metadata. */
export function readAudioFrames(file: Buffer): Frame[] {
  const frames: Frame[] = [];
  let rest = file;
  while (rest.length > 0 && !hasText(rest, 0, "TAG") && !hasText(rest, 0, "APETAGEX")) {
    if (rest.length < ID3_HEADER_LENGTH) throw createInvalidAudioError("is truncated");
    if (hasText(rest, 0, "ID3")) {
      rest = rest.subarray(getId3Length(rest));
      continue;
    }
    const header = parseFrameHeader(rest.readUInt32BE());
    if (rest.length < header.frameLength) throw createInvalidAudioError("is truncated");
    const frame = { ...header, bytes: rest.subarray(0, header.frameLength) };
    if (!isMetadataFrame(frame)) frames.push(frame);
    rest = rest.subarray(header.frameLength);
  }
  if (frames.length === 0) throw createInvalidAudioError("has no audio frames");
  return frames;
}

export function createInvalidAudioError(problem: string): HttpError {
  return new HttpError("upstream_failed", `speech service response ${problem}`);
}

function getId3Length(tag: Buffer): number {
  // The size has seven bits in each of its four bytes, and excludes the header and the footer.
  const size = tag.subarray(6, ID3_HEADER_LENGTH).reduce((total, byte) => total * 128 + byte, 0);
  const hasFooter = (tag.readUInt8(5) & 0x10) !== 0;
  return size + ID3_HEADER_LENGTH * (hasFooter ? 2 : 1);
}

function isMetadataFrame({ bytes, tagOffset }: Frame): boolean {
  return (
    hasText(bytes, tagOffset, "Xing") ||
    hasText(bytes, tagOffset, "Info") ||
    hasText(bytes, VBRI_TAG_OFFSET, "VBRI")
  );
}

function hasText(bytes: Buffer, offset: number, text: string): boolean {
  return bytes.toString("latin1", offset, offset + text.length) === text;
}
