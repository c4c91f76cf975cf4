import { readInteger } from './bytes';

const START_OF_IMAGE = 0xffd8;
const MARKER_PREFIX = 0xff;
// Baseline, extended sequential and progressive frames.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Returns `{ width, height }` from a JPEG's frame header, or null for other data. */
export const inspectJpeg = bytes => {
  if (readInteger(bytes, 0, 2) !== START_OF_IMAGE) {
    return null;
  }
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && offset + 9 <= bytes.length) {
    const marker = bytes[offset + 1];
    if (FRAME_MARKERS.includes(marker)) {
      return {
        height: readInteger(bytes, offset + 5, 2),
        width: readInteger(bytes, offset + 7, 2),
      };
    }
    const isFillByte = marker === MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + readInteger(bytes, offset + 2, 2);
  }
  return null;
};
