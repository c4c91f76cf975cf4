import {
  validateAudio,
  validateFileSize,
  validateImage,
} from '../../../src/domain/validation/validateMedia';

const MEGABYTE = 1024 * 1024;

test.each([
  ['image', 5],
  ['audio', 20],
])('an %s file may be exactly %i MB', (mediaType, max) => {
  expect(validateFileSize(mediaType, max * MEGABYTE)).toBeNull();
  expect(validateFileSize(mediaType, max * MEGABYTE + 1)).toEqual({
    code: 'fileTooLarge',
    max,
  });
});

test('an image may have exactly 60 megapixels', () => {
  expect(validateImage({ width: 10000, height: 6000 })).toBeNull();
  expect(validateImage({ width: 10000, height: 6001 })).toEqual({
    code: 'tooManyPixels',
    max: 60,
  });
});

test('a 240 s clip passes with its encoder padding', () => {
  expect(validateAudio({ seconds: 240.08 })).toBeNull();
});

test('a longer clip is refused with its length', () => {
  expect(validateAudio({ seconds: 240.3 })).toEqual({
    code: 'audioTooLong',
    seconds: 241,
    max: 240,
  });
});
