const TAXONOMY_TIMEOUT_MS = 8_000;

/**
 * @typedef {import('./api/schema').components['schemas']['TaxonMatch']} TaxonMatch
 *
 * @typedef {object} TaxonomyClient
 * @property {(name: string) => Promise<TaxonMatch>} matchName Rejects when the
 *   server is unreachable, fails or takes longer than 8 s.
 */

/** @returns {TaxonomyClient} */
export const createTaxonomyClient = ({ apiClient }) => ({
  matchName: async name => {
    const { data } = await apiClient.get('/taxonomy', {
      params: { name },
      timeout: TAXONOMY_TIMEOUT_MS,
    });
    // A captive portal answers 200 with HTML.
    if (typeof data?.matched !== 'boolean') {
      throw new TypeError('The /taxonomy reply has no boolean "matched"');
    }
    return data;
  },
});
