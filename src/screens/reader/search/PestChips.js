import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import WrapRow from '../../../components/WrapRow';
import { KIND_ICONS } from '../../../constants/kinds';

const COLLAPSED_PEST_COUNT = 3;

/** Links to `pests`. A long list starts collapsed, to keep the next crop in view. */
const PestChips = ({ pests }) => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && pests.length > COLLAPSED_PEST_COUNT + 1;
  const visiblePests = isCollapsed
    ? pests.slice(0, COLLAPSED_PEST_COUNT)
    : pests;
  return (
    <WrapRow>
      {visiblePests.map(pest => (
        <Chip
          key={pest.id}
          role="button"
          icon={KIND_ICONS[pest.kind]}
          label={pest.name}
          onPress={() => navigation.navigate('PestDetail', { pestId: pest.id })}
        />
      ))}
      {isCollapsed && (
        <Chip
          role="button"
          icon="chevron-down"
          label={t('search.morePests', {
            count: pests.length - COLLAPSED_PEST_COUNT,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </WrapRow>
  );
};

export default PestChips;
