import { sendLargeRequest } from './client';
import { requireField } from './replies';

/** @typedef {import('./schema').components['schemas']} Schemas */

// No bytes move while the server works through a sheet of 50,000 rows.
const STALL_TIMEOUT_MS = 180_000;

const createPost =
  (url, replyField) =>
  async ({ apiClient }, { headers, signal }, data) => {
    const reply = await sendLargeRequest(
      apiClient,
      { method: 'POST', url, headers, data },
      { signal, stallTimeoutMs: STALL_TIMEOUT_MS },
    );
    requireField(reply, replyField);
    return reply.data;
  };

/** @type {(services, config, body: Schemas['LayoutRequest']) => Promise<Schemas['ImportLayout']>} */
export const fetchImportLayout = createPost('/imports/layout', 'columns');

/** @type {(services, config, body: Schemas['ImportRequest']) => Promise<Schemas['ImportPreview']>} */
export const fetchImportPreview = createPost('/imports', 'changes');

/** @type {(services, config, body: Schemas['ExportRequest']) => Promise<Schemas['ExportedFile']>} */
export const fetchExport = createPost('/exports', 'contentBase64');
