import { memoizeWeakly } from '../utils/memoize';

/** Returns what the crop picker shows of each crop, in the editor's order. */
export const summarizeCrops = memoizeWeakly(catalog =>
  catalog.getCrops().map(({ id, name, imageKey }) => ({
    id,
    name,
    imageKey,
    pestCount: catalog.findRows('pests', 'cropId', id).length,
  })),
);
