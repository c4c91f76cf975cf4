import fc from 'fast-check';
import { inspectAudio } from '../../../src/domain/media/inspectAudio';
import { inspectJpeg } from '../../../src/domain/media/inspectJpeg';
import {
  createAdtsBytes,
  createJpegBytes,
  createMp3Bytes,
  createMp4Bytes,
} from '../../fixtures/mediaBytes';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

describe('inspectJpeg', () => {
  test('reads the dimensions after other segments', () => {
    expect(inspectJpeg(createJpegBytes({ width: 4032, height: 3024 }))).toEqual(
      { width: 4032, height: 3024 },
    );
  });

  test.each([
    ['a PNG', PNG_BYTES],
    ['an empty file', Buffer.alloc(0)],
    ['a JPEG cut off inside its header', createJpegBytes({ byteCount: 14 })],
  ])('rejects %s', (_, bytes) => {
    expect(inspectJpeg(bytes)).toBeNull();
  });
});

describe('inspectAudio', () => {
  test.each([
    ['MP3', createMp3Bytes(150), 'mp3', 150],
    ['ADTS AAC', createAdtsBytes(16), 'aac', 16],
    ['AAC in MP4', createMp4Bytes({ seconds: 90 }), 'm4a', 90],
    [
      'AAC in a fragmented MP4',
      createMp4Bytes({ seconds: 0, fragmentSeconds: 32 }),
      'm4a',
      32,
    ],
  ])('measures %s', (_, bytes, extension, seconds) => {
    expect(inspectAudio(bytes)).toEqual({
      extension,
      seconds: expect.closeTo(seconds),
    });
  });

  test('skips an ID3 tag, even one that is larger than the audio', () => {
    const tag = Buffer.concat(
      [Buffer.from('49443304000000010000', 'hex')],
      10 + 128 * 128,
    );
    expect(
      inspectAudio(Buffer.concat([tag, createMp3Bytes(3)])).seconds,
    ).toBeCloseTo(3);
  });

  test('counts the frames after a damaged stretch', () => {
    const bytes = Buffer.concat([
      createMp3Bytes(150),
      Buffer.alloc(500, 0xff),
      createMp3Bytes(150),
    ]);
    expect(inspectAudio(bytes).seconds).toBeCloseTo(300);
  });

  test.each([
    ['ALAC', createMp4Bytes({ seconds: 5, codec: 'alac' })],
    ['video', createMp4Bytes({ seconds: 5, handler: 'vide' })],
    ['a truncated MP4', createMp4Bytes({ seconds: 5 }).subarray(0, 60)],
    ['a JPEG', createJpegBytes()],
    ['an empty file', Buffer.alloc(0)],
  ])('rejects %s', (_, bytes) => {
    expect(inspectAudio(bytes)).toBeNull();
  });

  test('rejects random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 500, maxLength: 4000 }), bytes => {
        expect(inspectAudio(bytes)).toBeNull();
      }),
      { seed: 1 },
    );
  });
});
