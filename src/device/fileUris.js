const FILE_SCHEME = 'file://';

export const getFileUri = filePath =>
  FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');

export const getFilePath = fileUri =>
  decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
