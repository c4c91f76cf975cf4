import Share from 'react-native-share';
import { getFileUri } from './fileUris';

/**
 * Opens the share sheet, and resolves when it closes. `filePath` must be under
 * the cache directory, the only private one that the library's FileProvider serves.
 */
export const shareFile = async ({ filePath, type }) => {
  await Share.open({ url: getFileUri(filePath), type, failOnCancel: false });
};
