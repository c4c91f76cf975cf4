import { useMemo, useState } from 'react';
import { PEST_KINDS } from '../../../constants/kinds';
import {
  DEFAULT_CRITERIA,
  classifyCandidates,
  rankCandidates,
} from '../../../domain/spray/finder';
import { useCatalog } from '../../../hooks/useCatalog';
import { UNKNOWN_GROUP, usePreviousSpray } from './usePreviousSpray';

/** Holds the finder's inputs, starting from `initialPestId`, and its three lists. */
export const useSprayFinder = initialPestId => {
  const catalog = useCatalog();
  const { cropId } = catalog.getPest(initialPestId);
  const [chosenPestIds, setPestIds] = useState([initialPestId]);
  const [filters, setFilters] = useState(DEFAULT_CRITERIA);

  const pests = useMemo(() => {
    // An update may have removed a chosen pest, or moved it to another crop.
    const chosenPests = chosenPestIds
      .map(catalog.getPest)
      .filter(pest => pest?.cropId === cropId);
    return chosenPests.length > 0
      ? chosenPests
      : [catalog.getPest(initialPestId)];
  }, [catalog, chosenPestIds, cropId, initialPestId]);
  const kinds = PEST_KINDS.filter(kind =>
    pests.some(pest => pest.kind === kind),
  );
  const previousSpray = usePreviousSpray(cropId, kinds);
  const { groups } = previousSpray;

  const candidates = useMemo(
    () =>
      rankCandidates(
        catalog,
        pests.map(pest => pest.id),
      ),
    [catalog, pests],
  );
  const lists = useMemo(
    () =>
      classifyCandidates(candidates, {
        ...filters,
        previousGroups: groups.filter(group => group !== UNKNOWN_GROUP),
        hasUnknownPreviousGroup: groups.includes(UNKNOWN_GROUP),
      }),
    [candidates, filters, groups],
  );

  return {
    crop: catalog.getCrop(cropId),
    pests,
    kinds,
    filters,
    previousSpray,
    lists,
    hasProducts: candidates.length > 0,
    setPestIds,
    updateFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
  };
};
