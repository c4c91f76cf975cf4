import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PEST_KINDS } from '../../../constants/kinds';
import { useCatalog } from '../../../hooks/useCatalog';
import { useToast } from '../../../hooks/useToast';

/**
 * Holds the main screen's tab and the pest chosen on each. The first tab with
 * pests, and its first pest, are selected until the user chooses.
 */
export const usePestSelection = cropId => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const showToast = useToast();
  const [kind, selectKind] = useState(
    () =>
      PEST_KINDS.find(
        value => catalog.getPestsOfKind(cropId, value).length > 0,
      ) ?? PEST_KINDS[0],
  );
  const [pestIdsByKind, setPestIdsByKind] = useState({});
  const pests = catalog.getPestsOfKind(cropId, kind);
  const chosenPestId = pestIdsByKind[kind];
  const isChosenPestRemoved =
    Boolean(chosenPestId) && !catalog.getPest(chosenPestId);

  useEffect(() => {
    if (isChosenPestRemoved) {
      showToast({ message: t('main.removed.pest') });
      setPestIdsByKind(pestIds => ({ ...pestIds, [kind]: null }));
    }
  }, [isChosenPestRemoved, kind, showToast, t]);

  return {
    kind,
    pests,
    selectedPest: pests.find(pest => pest.id === chosenPestId) ?? pests[0],
    selectKind,
    selectPest: pestId =>
      setPestIdsByKind({ ...pestIdsByKind, [kind]: pestId }),
  };
};
