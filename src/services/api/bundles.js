import { ApiError, runTransfer } from './client';

/** @typedef {import('./schema').components['schemas']['Manifest']} Manifest */

const isManifest = body =>
  Number.isInteger(body?.version) && typeof body.checksum === 'string';

/**
 * Returns the server's manifest and its ETag, or null if nothing is published.
 * With `known`, an earlier result, an unchanged manifest costs no body.
 *
 * @returns {Promise<{ manifest: Manifest, etag: string | null } | null>}
 */
export const fetchManifest = async ({ apiClient }, known) => {
  const { status, data, headers } = await apiClient.get('/manifest', {
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
    validateStatus: code => [200, 304, 404].includes(code),
  });
  if (status === 404) {
    return null;
  }
  if (status === 304) {
    return known;
  }
  if (!isManifest(data)) {
    throw new ApiError('response', { status });
  }
  return { manifest: data, etag: headers.etag ?? null };
};

/**
 * Returns the unparsed bundle. axios fetches it because the platform's HTTP
 * stack then decompresses it on both iOS and Android.
 *
 * @param {Manifest} manifest
 */
export const fetchBundleText = async ({ apiClient }, manifest, options) => {
  const response = await runTransfer(
    ({ signal, onProgress }) =>
      apiClient.get(`/bundle/${manifest.version}`, {
        params: { checksum: manifest.checksum },
        responseType: 'text',
        timeout: 0,
        signal,
        onDownloadProgress: onProgress,
      }),
    options,
  );
  return response.data;
};
