import {
  BYTES_PER_MEGABYTE,
  MAX_AUDIO_BYTES,
  MAX_AUDIO_SECONDS,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGAPIXELS,
} from './limits';

// An encoder pads a clip with up to this much silence.
const ENCODER_PADDING_SECONDS = 0.25;

const MAX_BYTES = { image: MAX_IMAGE_BYTES, audio: MAX_AUDIO_BYTES };

/** Returns `{ code, max }` if an image or audio file is too large, or null. */
export const validateFileSize = (mediaType, byteCount) =>
  byteCount > MAX_BYTES[mediaType]
    ? { code: 'fileTooLarge', max: MAX_BYTES[mediaType] / BYTES_PER_MEGABYTE }
    : null;

/** Returns the error of `inspectJpeg`'s result, or null. */
export const validateImage = image => {
  if (!image) {
    return { code: 'notJpeg' };
  }
  return image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1e6
    ? { code: 'tooManyPixels', max: MAX_IMAGE_MEGAPIXELS }
    : null;
};

/** Returns the error of `inspectAudio`'s result, or null. */
export const validateAudio = audio => {
  if (!audio) {
    return { code: 'notMp3OrAac' };
  }
  return audio.seconds > MAX_AUDIO_SECONDS + ENCODER_PADDING_SECONDS
    ? {
        code: 'audioTooLong',
        seconds: Math.max(Math.round(audio.seconds), MAX_AUDIO_SECONDS + 1),
        max: MAX_AUDIO_SECONDS,
      }
    : null;
};
