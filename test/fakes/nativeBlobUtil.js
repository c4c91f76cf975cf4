// The native half of react-native-blob-util, with the differences between its iOS
// and Android sources. Import this file before the adapter.
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export const files = new Map();
export const directories = new Set();
export const requests = [];

const getStat = path => ({
  filename: path.split('/').pop(),
  size: String(files.get(path)?.length ?? 0),
  type: files.has(path) ? 'file' : 'directory',
});

const copyFile = (sourcePath, targetPath, callback) => {
  if (!files.has(sourcePath) || (IS_IOS && files.has(targetPath))) {
    callback(`Cannot copy ${sourcePath} to ${targetPath}`);
  } else {
    files.set(targetPath, files.get(sourcePath));
    callback(null);
  }
};

const emitEvent = (name, event) =>
  DeviceEventEmitter.emit(name, IS_IOS ? JSON.stringify(event) : event);

const startRequest = (options, taskId, method, url, headers, body, done) =>
  requests.push({
    method,
    url,
    headers,
    body,
    taskId,
    fail: message => done(message),
    reportProgress: (eventName, written, total) =>
      emitEvent(eventName, { taskId, written, total }),
    respond: (status, replyHeaders, text) => {
      const info = { taskId, status, headers: replyHeaders };
      emitEvent('ReactNativeBlobUtilState', info);
      files.set(options.path, Buffer.from(text));
      done(null, 'path', options.path, IS_IOS ? { status } : info);
    },
  });

export const nativeBlobUtil = {
  getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
  addListener: () => {},
  removeListeners: () => {},
  enableProgressReport: () => {},
  enableUploadProgressReport: () => {},
  cancelRequest: jest.fn(),
  fetchBlob: startRequest,
  fetchBlobForm: startRequest,
  cp: copyFile,
  mv: (sourcePath, targetPath, callback) =>
    copyFile(sourcePath, targetPath, error => {
      if (!error) {
        files.delete(sourcePath);
      }
      callback(error);
    }),
  exists: (path, callback) =>
    callback(files.has(path) || directories.has(path), directories.has(path)),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(files.get(path)).digest('hex'),
  lstat: jest.fn((directory, callback) =>
    callback(
      null,
      [...files.keys(), ...directories]
        .filter(path => path.startsWith(`${directory}/`))
        .map(getStat),
    ),
  ),
  mkdir: async path => {
    if (files.has(path) || directories.has(path)) {
      throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
    }
    directories.add(path);
  },
  readFile: jest.fn(async (path, encoding) =>
    files.get(path).toString(encoding),
  ),
  stat: (path, callback) =>
    files.has(path)
      ? callback(null, getStat(path))
      : callback(`failed to stat path ${path}`),
  unlink: jest.fn((path, callback) =>
    callback(files.delete(path) || IS_IOS ? null : `Failed to delete ${path}`),
  ),
  writeFile: async (path, encoding, data, _isTransformed, isAppended) => {
    const nativeData = IS_IOS ? data.replace(/^\uFEFF/, '') : data;
    const prefix = isAppended ? [files.get(path)] : [];
    files.set(
      path,
      Buffer.concat([...prefix, Buffer.from(nativeData, encoding)]),
    );
  },
};

NativeModules.ReactNativeBlobUtil = nativeBlobUtil;

afterEach(() => {
  files.clear();
  directories.clear();
  requests.length = 0;
});
