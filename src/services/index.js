import pLimit from 'p-limit';
import { createApiClient } from './api/client';
import { createMediaCache } from './mediaCache';
import { createTaxonomyClient } from './TaxonomyClient';

/** Returns the objects that thunks (as their third argument) and hooks share. */
export const createServices = ({ apiUrl, device }) => {
  const services = { apiUrl, device, apiClient: createApiClient(apiUrl) };
  return {
    ...services,
    cropDownloadControllers: new Map(),
    mediaCache: createMediaCache(services),
    runSyncInOrder: pLimit(1),
    taxonomyClient: createTaxonomyClient(services),
  };
};
