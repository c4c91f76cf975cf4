import { nanoid } from '@reduxjs/toolkit';
import BlobUtil from 'react-native-blob-util';
import { fileSystem } from './fileSystem';

/**
 * Sends a request and stores the reply's body at `filePath`, whatever its status.
 * The library creates a missing parent directory, and has no total timeout.
 */
const sendRequest = async (
  { url, method, headers, body, filePath, signal },
  observeTask,
) => {
  const task = BlobUtil.config({ path: filePath }).fetch(
    method,
    url,
    headers,
    body,
  );
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  observeTask(task);
  try {
    return (await task).info();
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
};

// Header names keep the case that the platform or a proxy gave them.
const findHeader = (headers, lowercaseName) =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === lowercaseName,
  )?.[1];

/** Stores the reply at `filePath`. The optional `body` is a string. */
export const download = async ({ onProgress, ...request }) => {
  const { status, headers = {} } = await sendRequest(request, task =>
    task.progress((byteCount, totalBytes) => onProgress(byteCount, totalBytes)),
  );
  return {
    status,
    contentLength: Number(findHeader(headers, 'content-length')),
    contentType: findHeader(headers, 'content-type'),
  };
};

const convertPart = ({ name, text, filePath, fileName, type }) =>
  filePath
    ? { name, filename: fileName, type, data: BlobUtil.wrap(filePath) }
    : { name, data: text };

/** Sends `parts` as multipart form data, or else the file at `filePath`. */
export const upload = async ({ parts, filePath, onProgress, ...request }) => {
  const body = parts ? parts.map(convertPart) : BlobUtil.wrap(filePath);
  // Android's callback omits the status of a reply that is kept in memory.
  const replyPath = `${fileSystem.cacheDirectory}/reply-${nanoid()}`;
  try {
    const { status } = await sendRequest(
      { ...request, body, filePath: replyPath },
      task => task.uploadProgress(onProgress),
    );
    return { status, text: await fileSystem.readText(replyPath) };
  } finally {
    await fileSystem.deleteFile(replyPath);
  }
};
