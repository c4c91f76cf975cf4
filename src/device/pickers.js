import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { getFilePath } from './fileUris';

const MAX_IMAGE_SIDE = 2560;

// A quality below 1 makes both platforms encode again, which turns HEIC into JPEG.
// PNG stays PNG, and the editor's validation refuses it by its content.
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE,
  maxHeight: MAX_IMAGE_SIDE,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// Android's file providers often label a CSV or JSON file with another type.
const MISLABELED_TYPES =
  Platform.OS === 'android'
    ? [types.plainText, types.xls, 'application/octet-stream']
    : [];

const DOCUMENT_TYPES = {
  audio: [types.audio],
  spreadsheet: [types.csv, types.xlsx, MISLABELED_TYPES].flat(),
  json: [types.json, MISLABELED_TYPES].flat(),
};

/** Returns temporary copies of up to `maxCount` photos, or [] on cancel. */
export const pickImages = async ({ maxCount }) => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: maxCount });
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  // The picker of older Android versions ignores the limit.
  return assets
    .slice(0, maxCount)
    .map(({ uri, fileName }) => ({ filePath: getFilePath(uri), fileName }));
};

const copyToCache = async ({ uri, name }) => {
  // The provider chooses `name`, so it is no safe path segment.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Document ${name} was not copied: ${copy.copyError}`);
  }
  return { filePath: getFilePath(copy.localUri), fileName: name ?? '' };
};

/** Returns a temporary copy of one document, or null on cancel. */
export const pickDocument = async ({ kind }) => {
  try {
    // In import mode iOS copies the file itself, so no security scope is held.
    const [file] = await pick({ mode: 'import', type: DOCUMENT_TYPES[kind] });
    return await copyToCache(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
