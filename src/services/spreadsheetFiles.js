import { BYTES_PER_MEGABYTE } from '../domain/validation/limits';

const MAX_SPREADSHEET_BYTES = 10 * BYTES_PER_MEGABYTE;

/** A failure on the device. `body` has the form of the server's refusals. */
export class SpreadsheetFileError extends Error {
  constructor(body, cause) {
    super(`Spreadsheet file operation failed: code=${body.code}`, { cause });
    this.name = 'SpreadsheetFileError';
    this.body = body;
  }
}

const readPickedFile = async (fileSystem, filePath) => {
  try {
    const byteCount = await fileSystem.getFileSize(filePath);
    return byteCount > MAX_SPREADSHEET_BYTES
      ? null
      : await fileSystem.readBase64(filePath);
  } finally {
    await fileSystem.deleteFile(filePath);
  }
};

/** Returns `{ fileName, contentBase64 }`, or null if the editor picks nothing. */
export const pickSpreadsheet = async ({ fileSystem, pickDocument }) => {
  let pickedFile, contentBase64;
  try {
    pickedFile = await pickDocument({ kind: 'spreadsheet' });
    if (!pickedFile) {
      return null;
    }
    contentBase64 = await readPickedFile(fileSystem, pickedFile.filePath);
  } catch (cause) {
    throw new SpreadsheetFileError({ code: 'pick_failed' }, cause);
  }
  if (contentBase64 === null) {
    throw new SpreadsheetFileError({
      code: 'file_too_large',
      limit: MAX_SPREADSHEET_BYTES,
    });
  }
  return { fileName: pickedFile.fileName, contentBase64 };
};

export const shareSpreadsheet = async ({ fileSystem, shareFile }, file) => {
  const filePath = `${fileSystem.cacheDirectory}/${file.fileName}`;
  try {
    await fileSystem.writeBase64(filePath, file.contentBase64);
    await shareFile({ filePath, type: file.contentType });
  } catch (cause) {
    throw new SpreadsheetFileError({ code: 'share_failed' }, cause);
  }
};
