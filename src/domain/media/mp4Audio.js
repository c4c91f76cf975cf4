import { readAscii, readInteger } from './bytes';

const BOX_HEADER_LENGTH = 8;
const SAMPLES_PER_AAC_FRAME = 1024;

/** Returns the `{ start, end }` of the content of each child box of `type`. */
const findBoxes = (bytes, parent, type) => {
  const boxes = [];
  let offset = parent.start;
  while (offset + BOX_HEADER_LENGTH <= parent.end) {
    // A size of 1 is followed by a 64-bit size, and 0 extends to the end.
    const shortSize = readInteger(bytes, offset, 4);
    const isLarge = shortSize === 1;
    const size = isLarge
      ? readInteger(bytes, offset + BOX_HEADER_LENGTH, 8)
      : shortSize || parent.end - offset;
    if (!(size >= BOX_HEADER_LENGTH && offset + size <= parent.end)) {
      break;
    }
    if (readAscii(bytes, offset + 4, 4) === type) {
      const start = offset + BOX_HEADER_LENGTH + (isLarge ? 8 : 0);
      boxes.push({ start, end: offset + size });
    }
    offset += size;
  }
  return boxes;
};

const findPath = (bytes, root, path) =>
  path.reduce(
    (boxes, type) => boxes.flatMap(box => findBoxes(bytes, box, type)),
    [root],
  );

const getHandlerType = (bytes, media) => {
  const [handler] = findPath(bytes, media, ['hdlr']);
  return handler && readAscii(bytes, handler.start + 8, 4);
};

// A fragmented file's header leaves out the frames of its fragments.
const countFragmentSamples = (bytes, file) =>
  findPath(bytes, file, ['moof', 'traf', 'trun']).reduce(
    (sampleCount, run) =>
      sampleCount +
      readInteger(bytes, run.start + 4, 4) * SAMPLES_PER_AAC_FRAME,
    0,
  );

const measureTrack = (bytes, file, media) => {
  const [header] = findPath(bytes, media, ['mdhd']);
  const [description] = findPath(bytes, media, ['minf', 'stbl', 'stsd']);
  if (
    !header ||
    !description ||
    readAscii(bytes, description.start + 12, 4) !== 'mp4a'
  ) {
    return null;
  }
  const timeLength = bytes[header.start] === 1 ? 8 : 4;
  const timescaleOffset = header.start + 4 + 2 * timeLength;
  const seconds =
    (readInteger(bytes, timescaleOffset + 4, timeLength) +
      countFragmentSamples(bytes, file)) /
    readInteger(bytes, timescaleOffset, 4);
  return seconds > 0 && Number.isFinite(seconds) ? seconds : null;
};

export const isMp4 = bytes => readAscii(bytes, 4, 4) === 'ftyp';

/** Returns the duration of an MP4 file's AAC track; null for video or another codec. */
export const measureMp4Aac = bytes => {
  const file = { start: 0, end: bytes.length };
  const tracks = findPath(bytes, file, ['moov', 'trak', 'mdia']);
  const findTrack = type =>
    tracks.find(media => getHandlerType(bytes, media) === type);
  const soundTrack = findTrack('soun');
  return soundTrack && !findTrack('vide')
    ? measureTrack(bytes, file, soundTrack)
    : null;
};
