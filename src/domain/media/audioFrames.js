/* eslint-disable no-bitwise -- frame headers are bit fields */
import { readAscii } from './bytes';

const MPEG_1 = 3;
const MP3_SAMPLE_RATES = {
  0: [11025, 12000, 8000],
  2: [22050, 24000, 16000],
  [MPEG_1]: [44100, 48000, 32000],
};
const MPEG_1_KILOBITS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG_2_KILOBITS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
const ADTS_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];
const ADTS_HEADER_LENGTH = 7;
const ID3_HEADER_LENGTH = 10;

const readMp3Frame = (bytes, offset) => {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xe6) !== 0xe2) {
    return null;
  }
  const version = (bytes[offset + 1] >> 3) & 3;
  const flags = bytes[offset + 2];
  const sampleRate = MP3_SAMPLE_RATES[version]?.[(flags >> 2) & 3];
  const kilobits = (version === MPEG_1 ? MPEG_1_KILOBITS : MPEG_2_KILOBITS)[
    flags >> 4
  ];
  if (!sampleRate || !kilobits) {
    return null;
  }
  const sampleCount = version === MPEG_1 ? 1152 : 576;
  const padding = (flags >> 1) & 1;
  return {
    length: Math.floor((sampleCount * kilobits * 125) / sampleRate) + padding,
    seconds: sampleCount / sampleRate,
  };
};

const readAdtsFrame = (bytes, offset) => {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xf6) !== 0xf0) {
    return null;
  }
  const sampleRate = ADTS_SAMPLE_RATES[(bytes[offset + 2] >> 2) & 15];
  const length =
    ((bytes[offset + 3] & 3) << 11) |
    (bytes[offset + 4] << 3) |
    (bytes[offset + 5] >> 5);
  const blockCount = (bytes[offset + 6] & 3) + 1;
  return sampleRate && length >= ADTS_HEADER_LENGTH
    ? { length, seconds: (blockCount * 1024) / sampleRate }
    : null;
};

const skipId3Tags = bytes => {
  let offset = 0;
  while (readAscii(bytes, offset, 3) === 'ID3') {
    const tagLength = bytes
      .subarray(offset + 6, offset + ID3_HEADER_LENGTH)
      .reduce((length, byte) => length * 128 + byte, 0);
    offset += ID3_HEADER_LENGTH + tagLength;
  }
  return offset;
};

/**
 * Sums the frames' durations, because a header's total can be wrong. Gives null
 * unless consecutive frames make up most of the data after the tags.
 */
const measureFrames = (bytes, readFrame) => {
  const startOffset = skipId3Tags(bytes);
  let offset = startOffset;
  let runEndOffset = null;
  let framedLength = 0;
  let seconds = 0;
  while (offset < bytes.length) {
    const frame = readFrame(bytes, offset);
    // Other data can look like one header, but rarely like two in a row.
    if (
      frame &&
      (offset === runEndOffset || readFrame(bytes, offset + frame.length))
    ) {
      offset += frame.length;
      runEndOffset = offset;
      framedLength += frame.length;
      seconds += frame.seconds;
    } else {
      const syncOffset = bytes.indexOf(0xff, offset + 1);
      offset = syncOffset === -1 ? bytes.length : syncOffset;
    }
  }
  return seconds > 0 && framedLength > (bytes.length - startOffset) / 2
    ? seconds
    : null;
};

export const measureMp3 = bytes => measureFrames(bytes, readMp3Frame);

export const measureAdts = bytes => measureFrames(bytes, readAdtsFrame);
