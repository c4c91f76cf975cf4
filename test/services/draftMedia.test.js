import { createHash } from 'node:crypto';
import {
  listDraftMediaKeys,
  removeUnusedDraftMedia,
  storeDraftMedia,
} from '../../src/services/draftMedia';
import { createFakeDevice } from '../fakes/device';
import {
  createJpegBytes,
  createMp3Bytes,
  createMp4Bytes,
} from '../fixtures/mediaBytes';

let device;

beforeEach(() => {
  device = createFakeDevice();
});

const storeBytes = (mediaType, bytes) => {
  device.blobs.set('/cache/picked', new Blob([bytes]));
  return storeDraftMedia(device.fileSystem, mediaType, '/cache/picked');
};

test.each([
  ['image', 'jpg', createJpegBytes()],
  ['audio', 'm4a', createMp4Bytes({ seconds: 5 })],
])(
  'an %s file is stored under its SHA-256 and .%s',
  async (mediaType, extension, bytes) => {
    const key = `${createHash('sha256')
      .update(bytes)
      .digest('hex')}.${extension}`;
    expect(await storeBytes(mediaType, bytes)).toMatchObject({ key });
    expect(await listDraftMediaKeys(device.fileSystem)).toEqual([key]);
  },
);

test.each([
  ['notJpeg', 'image', createMp3Bytes(1)],
  [
    'fileTooLarge',
    'image',
    createJpegBytes({ byteCount: 5 * 1024 * 1024 + 1 }),
  ],
  ['tooManyPixels', 'image', createJpegBytes({ width: 9000, height: 9000 })],
  ['notMp3OrAac', 'audio', createMp4Bytes({ seconds: 5, codec: 'alac' })],
  ['audioTooLong', 'audio', createMp3Bytes(241)],
])(
  'a file that is refused as %s is not stored',
  async (code, mediaType, bytes) => {
    expect(await storeBytes(mediaType, bytes)).toMatchObject({
      error: { code },
    });
    expect(await listDraftMediaKeys(device.fileSystem)).toEqual([]);
  },
);

test('cleanup deletes only the unused files', async () => {
  const { key } = await storeBytes('image', createJpegBytes());
  await storeBytes('audio', createMp3Bytes(1));
  await removeUnusedDraftMedia(device.fileSystem, new Set([key]));
  expect(await listDraftMediaKeys(device.fileSystem)).toEqual([key]);
});
