import { files, nativeBlobUtil, requests } from '../fakes/nativeBlobUtil';
import { fileSystem } from '../../src/device/fileSystem';
import { download, upload } from '../../src/device/transfers';
import { downloadFile, uploadFiles } from '../../src/services/api/files';

const services = {
  apiUrl: 'https://api.test',
  device: { fileSystem: { ...fileSystem, download, upload } },
};

const startDownload = options =>
  downloadFile(services, {
    route: '/media/a.jpg',
    filePath: '/cache/a.jpg',
    ...options,
  });

const startUpload = options =>
  uploadFiles(services, {
    route: '/media/a.jpg',
    method: 'PUT',
    filePath: '/documents/a.jpg',
    ...options,
  });

describe('download', () => {
  test.each(['content-length', 'Content-Length'])(
    'stores a reply that has the header %s',
    async headerName => {
      const result = startDownload();
      requests[0].respond(200, { [headerName]: '5' }, 'bytes');
      expect(await result).toBe(5);
      expect([...files.keys()]).toEqual(['/cache/a.jpg']);
    },
  );

  test('stores nothing from a truncated reply with status 200', async () => {
    const result = startDownload();
    requests[0].respond(200, { 'Content-Length': '900' }, 'bytes');
    await expect(result).rejects.toMatchObject({ kind: 'network' });
    expect(files.size).toBe(0);
  });

  test("recognizes a captive portal's page", async () => {
    const result = startDownload();
    const headers = { 'Content-Type': 'text/html', 'Content-Length': '6' };
    requests[0].respond(200, headers, '<html>');
    await expect(result).rejects.toMatchObject({ kind: 'response' });
  });

  test("delivers an error reply's body", async () => {
    const result = startDownload();
    requests[0].respond(404, {}, '{"message":"No está"}');
    await expect(result).rejects.toMatchObject({
      status: 404,
      body: { message: 'No está' },
    });
  });

  test('sends the method, headers and body of a POST', async () => {
    const headers = { 'Content-Type': 'application/json' };
    const result = startDownload({ method: 'POST', headers, body: '"café"' });
    requests[0].respond(200, { 'content-length': '0' }, '');
    await result;
    expect(requests[0]).toMatchObject({
      method: 'POST',
      url: 'https://api.test/media/a.jpg',
      headers,
      body: '"café"',
    });
  });
});

describe('upload', () => {
  test('sends a file by reference and returns the reply', async () => {
    const result = startUpload();
    requests[0].respond(201, {}, '{"key":"a.jpg"}');
    expect(await result).toEqual({ key: 'a.jpg' });
    expect(requests[0].body).toBe(
      'ReactNativeBlobUtil-file:///documents/a.jpg',
    );
  });

  test('converts text and file parts', async () => {
    const result = startUpload({
      parts: [
        { name: 'bundle', text: '"café"' },
        {
          name: 'media',
          filePath: '/a',
          fileName: 'a.jpg',
          type: 'image/jpeg',
        },
      ],
    });
    requests[0].respond(201, {}, '{}');
    await result;
    expect(requests[0].body).toEqual([
      { name: 'bundle', data: '"café"' },
      {
        name: 'media',
        filename: 'a.jpg',
        type: 'image/jpeg',
        data: 'ReactNativeBlobUtil-file:///a',
      },
    ]);
  });

  test("delivers a refusal's body and leaves no temporary file", async () => {
    const result = startUpload();
    requests[0].respond(422, {}, '{"message":"Pudrición"}');
    await expect(result).rejects.toMatchObject({
      status: 422,
      body: { message: 'Pudrición' },
    });
    expect(files.size).toBe(0);
  });
});

describe.each([
  ['download', startDownload, 'ReactNativeBlobUtilProgress'],
  ['upload', startUpload, 'ReactNativeBlobUtilProgress-upload'],
])('a running %s', (_, startTransfer, progressEventName) => {
  test('reports progress in bytes', async () => {
    const onProgress = jest.fn();
    const result = startTransfer({ onProgress });
    requests[0].reportProgress(progressEventName, '1', '2');
    requests[0].respond(200, { 'content-length': '2' }, '{}');
    await result;
    expect(onProgress.mock.calls).toEqual([[1, 2]]);
  });

  test('cancels the native task on abort', async () => {
    const controller = new AbortController();
    const result = startTransfer({ signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'canceled' });
    expect(nativeBlobUtil.cancelRequest).toHaveBeenLastCalledWith(
      requests[0].taskId,
      expect.any(Function),
    );
  });

  test('rejects when the connection fails', async () => {
    const result = startTransfer();
    requests[0].fail('Download interrupted.');
    await expect(result).rejects.toMatchObject({ kind: 'network' });
  });
});
