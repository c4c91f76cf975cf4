const TAXON_KEYS = { 'Popillia japonica': 4425774 };
const SUGGESTED_NAMES = { 'Popilia japonica': 'Popillia japonica' };

/** @returns {import('../../src/services/TaxonomyClient').TaxonomyClient} */
export const createFakeTaxonomyClient = () => ({
  matchName: jest.fn(async name => ({
    taxonKey: TAXON_KEYS[name] ?? null,
    matched: name in TAXON_KEYS,
    suggestedName: SUGGESTED_NAMES[name],
  })),
});
