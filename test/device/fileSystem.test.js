import { directories, files, nativeBlobUtil } from '../fakes/nativeBlobUtil';
import { fileSystem } from '../../src/device/fileSystem';

const SPANISH_TEXT = 'Pudrición café, 4 días 🍑';

describe.each(['copyFile', 'moveFile'])('%s', methodName => {
  beforeEach(() => fileSystem.writeText('/cache/target', 'old'));

  test('replaces the target', async () => {
    await fileSystem.writeText('/cache/source', 'new');
    await fileSystem[methodName]('/cache/source', '/cache/target');
    expect(await fileSystem.readText('/cache/target')).toBe('new');
    expect(files.has('/cache/source')).toBe(methodName === 'copyFile');
  });

  test('keeps the target when the source is missing', async () => {
    await expect(
      fileSystem[methodName]('/cache/source', '/cache/target'),
    ).rejects.toThrow('/cache/source');
    expect(await fileSystem.readText('/cache/target')).toBe('old');
  });
});

test('deleteFile accepts a missing file', async () => {
  await expect(fileSystem.deleteFile('/cache/none')).resolves.toBeUndefined();
});

test('deleteFile rejects when the file remains', async () => {
  await fileSystem.writeText('/cache/file', 'text');
  nativeBlobUtil.unlink.mockImplementationOnce((_, done) => done('read-only'));
  await expect(fileSystem.deleteFile('/cache/file')).rejects.toThrow(
    'read-only',
  );
});

test('makeDirectory accepts an existing directory', async () => {
  await fileSystem.makeDirectory('/cache/media');
  await fileSystem.makeDirectory('/cache/media');
  expect([...directories]).toEqual(['/cache/media']);
});

test('makeDirectory rejects when a file has the path', async () => {
  await fileSystem.writeText('/cache/media', 'text');
  await expect(fileSystem.makeDirectory('/cache/media')).rejects.toMatchObject({
    code: 'EEXIST',
  });
});

test('listFiles returns files only, with numeric sizes', async () => {
  await fileSystem.writeText('/cache/a.jpg', 'abc');
  await fileSystem.makeDirectory('/cache/media');
  expect(await fileSystem.listFiles('/cache')).toEqual([
    { name: 'a.jpg', size: 3 },
  ]);
});

test('listFiles skips a file that vanished during the listing', async () => {
  nativeBlobUtil.lstat.mockImplementationOnce((_, done) => done(null, [null]));
  expect(await fileSystem.listFiles('/cache')).toEqual([]);
});

test('getFileSize counts the UTF-8 bytes of non-ASCII text', async () => {
  await fileSystem.writeText('/cache/file', SPANISH_TEXT);
  expect(await fileSystem.getFileSize('/cache/file')).toBe(30);
});

test('getFileSize rejects a missing file', async () => {
  await expect(fileSystem.getFileSize('/cache/none')).rejects.toThrow('stat');
});

test('writeText keeps a byte order mark', async () => {
  await fileSystem.writeText('/cache/log.csv', `\uFEFF${SPANISH_TEXT}`);
  expect(files.get('/cache/log.csv').toString()).toBe(`\uFEFF${SPANISH_TEXT}`);
});

test('readText drops a byte order mark', async () => {
  await fileSystem.writeText('/cache/file', `\uFEFF${SPANISH_TEXT}`);
  expect(await fileSystem.readText('/cache/file')).toBe(SPANISH_TEXT);
});

test('readText rejects when the platform cannot decode the file', async () => {
  nativeBlobUtil.readFile.mockResolvedValueOnce(undefined);
  await expect(fileSystem.readText('/cache/file')).rejects.toThrow('UTF-8');
});

test('readBase64 returns the bytes of the file', async () => {
  await fileSystem.writeText('/cache/file', 'abc');
  expect(await fileSystem.readBase64('/cache/file')).toBe('YWJj');
});

test('writeBase64 stores the decoded bytes', async () => {
  await fileSystem.writeBase64('/cache/file', 'UEsDBP8=');
  expect([...files.get('/cache/file')]).toEqual([80, 75, 3, 4, 255]);
});

test('hashFile returns the SHA-256 digest', async () => {
  await fileSystem.writeText('/cache/file', 'abc');
  expect(await fileSystem.hashFile('/cache/file')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('getFileUri escapes each path segment', () => {
  expect(fileSystem.getFileUri('/cache/año #1.csv')).toBe(
    'file:///cache/a%C3%B1o%20%231.csv',
  );
});
