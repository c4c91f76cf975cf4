import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import PestSheet from '../../../components/PestSheet';
import { toggleItem } from '../../../utils/collections';

/** Chooses the pests to treat, of either kind. The last one cannot be removed. */
const PestsSheet = ({ finder: { crop, pests, setPestIds }, onClose }) => {
  const { t } = useTranslation('reader');
  const pestIds = pests.map(pest => pest.id);

  const togglePest = pestId => {
    const nextPestIds = toggleItem(pestIds, pestId);
    setPestIds(nextPestIds.length > 0 ? nextPestIds : pestIds);
  };

  return (
    <PestSheet
      cropId={crop.id}
      title={t('finder.pests.title')}
      values={pestIds}
      onSelect={togglePest}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    />
  );
};

export default PestsSheet;
