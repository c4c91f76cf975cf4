import { runTransfer } from './client';
import { requireField, requireList } from './replies';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A draft that holds an import can be megabytes, so only a stall ends its transfer.
const transferDraft = (apiClient, request) =>
  runTransfer(({ signal, onProgress }) =>
    apiClient.request({
      ...request,
      timeout: 0,
      signal,
      onUploadProgress: onProgress,
      onDownloadProgress: onProgress,
    }),
  );

/** @returns {Promise<Schemas['DraftSummary'][]>} */
export const fetchServerDrafts = async ({ apiClient }, headers) =>
  requireList(await apiClient.get('/drafts', { headers }));

/** @returns {Promise<Schemas['Draft']>} */
export const fetchServerDraft = async ({ apiClient }, headers, id) => {
  const reply = await transferDraft(apiClient, {
    url: `/drafts/${id}`,
    headers,
  });
  requireField(reply, 'content');
  return reply.data;
};

/**
 * Stores `update` and returns its new revision.
 *
 * @param {Schemas['DraftUpdate']} update
 */
export const putServerDraft = async ({ apiClient }, headers, id, update) =>
  requireField(
    await transferDraft(apiClient, {
      method: 'PUT',
      url: `/drafts/${id}`,
      headers,
      data: update,
    }),
    'revision',
  );

/** The server refuses if the draft has been saved since `revision`. */
export const deleteServerDraft = ({ apiClient }, headers, { id, revision }) =>
  apiClient.delete(`/drafts/${id}`, { headers, params: { revision } });
