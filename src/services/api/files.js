import { ApiError, runTransfer } from './client';

const parseJsonBody = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const isSuccess = status => status >= 200 && status < 300;

/**
 * Sends `parts` as multipart form data, or the file at `filePath` as the body,
 * and returns the parsed reply. A part is `{ name, text }` or
 * `{ name, filePath, fileName, type }`.
 */
export const uploadFiles = async (
  { apiUrl, device },
  { route, method = 'POST', headers, parts, filePath, ...transferOptions },
) => {
  const url = `${apiUrl}${route}`;
  const { status, text } = await runTransfer(
    controls =>
      device.fileSystem.upload({
        url,
        method,
        headers,
        parts,
        filePath,
        ...controls,
      }),
    transferOptions,
  );
  const body = parseJsonBody(text);
  // A captive portal answers 200 with HTML.
  if (!isSuccess(status) || (text && body === null)) {
    throw new ApiError('response', { status, body });
  }
  return body;
};

let downloadCount = 0;

export const TEMPORARY_SUFFIX = '.partial';

/** Stores the reply at `filePath`, whole or not at all, and returns its size. */
export const downloadFile = async (
  { apiUrl, device: { fileSystem } },
  { route, method = 'GET', headers, body, filePath, ...transferOptions },
) => {
  downloadCount += 1;
  const temporaryPath = `${filePath}.${downloadCount}${TEMPORARY_SUFFIX}`;
  try {
    const { status, contentLength, contentType } = await runTransfer(
      controls =>
        fileSystem.download({
          url: `${apiUrl}${route}`,
          method,
          // An uncompressed reply has a length that the file can be checked against.
          headers: { 'Accept-Encoding': 'identity', ...headers },
          body,
          filePath: temporaryPath,
          ...controls,
        }),
      transferOptions,
    );
    if (status !== 200 || contentType?.startsWith('text/html')) {
      const text = await fileSystem.readText(temporaryPath).catch(() => null);
      throw new ApiError('response', { status, body: parseJsonBody(text) });
    }
    const byteCount = await fileSystem.getFileSize(temporaryPath);
    if (byteCount !== contentLength) {
      throw new ApiError('network');
    }
    await fileSystem.moveFile(temporaryPath, filePath);
    return byteCount;
  } catch (error) {
    await fileSystem.deleteFile(temporaryPath);
    throw error;
  }
};
