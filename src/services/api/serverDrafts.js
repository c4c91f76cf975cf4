import { sendLargeRequest } from './client';
import { requireField, requireList } from './replies';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DraftSummary'][]>} */
export const fetchServerDrafts = async ({ apiClient }, headers) =>
  requireList(await apiClient.get('/drafts', { headers }));

/** @returns {Promise<Schemas['Draft']>} */
export const fetchServerDraft = async ({ apiClient }, headers, id) => {
  const reply = await sendLargeRequest(apiClient, {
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
    await sendLargeRequest(apiClient, {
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
