import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import { PEST_KINDS } from '../../../constants/kinds';
import { selectDraftCatalog } from '../../../store/draft';
import CropPestList from './CropPestList';
import ListScreen from './ListScreen';
import ProductList from './ProductList';
import { useBackWhenMissing } from './useBackWhenMissing';

const CropScreen = ({ navigation, route }) => {
  const { t } = useTranslation('editor');
  const { cropId } = route.params;
  const catalog = useSelector(selectDraftCatalog);
  const [tab, setTab] = useState(PEST_KINDS[0]);
  const crop = catalog.getCrop(cropId);
  useBackWhenMissing(crop);
  if (!crop) {
    return null;
  }
  const tabOptions = [...PEST_KINDS, 'products'].map(value => ({
    value,
    label: t(`lists.${value}.title`),
  }));
  return (
    <ListScreen
      title={crop.name}
      subtitle={t('lists.pestCount', {
        count: catalog.getCropPests(cropId).length,
      })}
      actions={
        <IconButton
          variant="header"
          icon="create-outline"
          label={t('forms.crop.edit')}
          onPress={() => navigation.navigate('CropForm', { cropId })}
        />
      }
      tabs={
        <SegmentedControl
          variant="header"
          label={crop.name}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'products' ? (
        <ProductList cropId={cropId} />
      ) : (
        <CropPestList key={tab} cropId={cropId} kind={tab} />
      )}
    </ListScreen>
  );
};

export default CropScreen;
