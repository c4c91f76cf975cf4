import { uploadFiles } from './files';
import { requireField, requireList } from './replies';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {{ Authorization: string }} EditorHeaders
 */

// A header value cannot carry other characters, and no passphrase has them.
const PRINTABLE_ASCII = /^[ -~]+$/;

export const isPassphraseSendable = passphrase =>
  PRINTABLE_ASCII.test(passphrase);

/** Exchanges `passphrase` for a short-lived token. */
export const createSession = async (services, passphrase) => {
  const headers = { 'X-Editor-Passphrase': passphrase };
  return requireField(
    await services.apiClient.post('/sessions', null, { headers }),
    'token',
  );
};

/** Returns those of `keys` that the server has no file for. */
export const fetchMissingMediaKeys = async ({ apiClient }, headers, keys) =>
  requireField(
    await apiClient.post('/media/missing', { keys }, { headers }),
    'keys',
  );

export const uploadMedia = (services, headers, key, filePath, options) =>
  uploadFiles(services, {
    route: `/media/${key}`,
    method: 'PUT',
    headers,
    filePath,
    ...options,
  });

/** @returns {Promise<Schemas['Manifest']>} */
export const uploadBundle = (services, headers, bundle, options) =>
  uploadFiles(services, {
    route: '/publish',
    headers,
    parts: [{ name: 'bundle', text: JSON.stringify(bundle) }],
    ...options,
  });

/** @returns {Promise<Schemas['VersionSummary'][]>} Newest first. */
export const fetchVersions = async ({ apiClient }, headers) =>
  requireList(await apiClient.get('/versions', { headers }));
