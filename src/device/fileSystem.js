import BlobUtil from 'react-native-blob-util';
import { getFileUri } from './fileUris';

const { fs } = BlobUtil;

const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

const deleteFile = filePath =>
  fs.unlink(filePath).catch(async error => {
    // Android rejects a missing file.
    if (await fs.exists(filePath)) {
      throw error;
    }
  });

/** iOS refuses to copy or move onto an existing file. */
const clearTarget = async (sourcePath, targetPath) => {
  // A missing source rejects here, before the target is lost.
  await fs.stat(sourcePath);
  await deleteFile(targetPath);
};

const copyFile = async (sourcePath, targetPath) => {
  await clearTarget(sourcePath, targetPath);
  await fs.cp(sourcePath, targetPath);
};

const moveFile = async (sourcePath, targetPath) => {
  await clearTarget(sourcePath, targetPath);
  await fs.mv(sourcePath, targetPath);
};

const makeDirectory = directory =>
  fs.mkdir(directory).catch(async error => {
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  });

const listFiles = async directory => {
  const entries = await fs.lstat(directory);
  // Android returns null for a file that is renamed during the listing.
  return entries
    .filter(entry => entry?.type === 'file')
    .map(({ filename, size }) => ({ name: filename, size: Number(size) }));
};

const readText = async filePath => {
  const text = await fs.readFile(filePath, 'utf8');
  // iOS resolves with no value for invalid UTF-8.
  if (typeof text !== 'string') {
    throw new Error(`File is not UTF-8 text: ${filePath}`);
  }
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
};

const writeText = async (filePath, text) => {
  if (text.startsWith(BYTE_ORDER_MARK)) {
    // The conversion to an iOS string drops the mark, which Excel needs in a CSV.
    await fs.writeFile(filePath, BYTE_ORDER_MARK_BASE64, 'base64');
    await fs.appendFile(filePath, text.slice(1), 'utf8');
  } else {
    await fs.writeFile(filePath, text, 'utf8');
  }
};

export const fileSystem = {
  cacheDirectory: fs.dirs.CacheDir,
  documentDirectory: fs.dirs.DocumentDir,
  copyFile,
  deleteFile,
  getFileSize: async filePath => (await fs.stat(filePath)).size,
  getFileUri,
  hashFile: filePath => fs.hash(filePath, 'sha256'),
  listFiles,
  makeDirectory,
  moveFile,
  readBase64: filePath => fs.readFile(filePath, 'base64'),
  readText,
  writeBase64: (filePath, base64) => fs.writeFile(filePath, base64, 'base64'),
  writeText,
};
