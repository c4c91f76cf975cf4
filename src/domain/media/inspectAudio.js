import { measureAdts, measureMp3 } from './audioFrames';
import { isMp4, measureMp4Aac } from './mp4Audio';

const describeAudio = (extension, seconds) =>
  seconds === null ? null : { extension, seconds };

/** Returns `{ extension, seconds }` for MP3 or AAC content, otherwise null. */
export const inspectAudio = bytes =>
  isMp4(bytes)
    ? describeAudio('m4a', measureMp4Aac(bytes))
    : describeAudio('mp3', measureMp3(bytes)) ??
      describeAudio('aac', measureAdts(bytes));
