import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { KIND_ICONS, PEST_KINDS } from '../../../constants/kinds';
import { indexCropProducts } from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import { runInSlices } from '../../../utils/slices';
import CropSwitcher from './CropSwitcher';
import PestGrid from './PestGrid';
import PestPanel from './PestPanel';
import { usePestSelection } from './usePestSelection';

const MainScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const crop = catalog.getCrop(route.params.cropId);
  const { kind, pests, selectedPest, selectKind, selectPest } =
    usePestSelection(crop.id);

  // The crop's products are indexed while the user chooses a pest.
  useEffect(
    () => runInSlices(indexCropProducts(catalog, crop.id)),
    [catalog, crop.id],
  );

  const kindOptions = PEST_KINDS.map(value => ({
    value,
    label: t(`common:kinds.${value}`),
    icon: KIND_ICONS[value],
  }));

  return (
    <Screen>
      <Header
        leading={
          <CropSwitcher
            crop={crop}
            onPress={() => navigation.popTo('CropPicker')}
          />
        }
        actions={
          <IconButton
            variant="header"
            icon="search"
            label={t('crops.search')}
            onPress={() => navigation.navigate('Search', { cropId: crop.id })}
          />
        }
      >
        <View testID="kind-tabs">
          <SegmentedControl
            variant="header"
            options={kindOptions}
            value={kind}
            onChange={selectKind}
          />
        </View>
      </Header>
      <PestGrid
        key={kind}
        crop={crop}
        kind={kind}
        pests={pests}
        selectedPest={selectedPest}
        onSelectKind={selectKind}
        onSelectPest={selectPest}
      />
      {selectedPest && <PestPanel pest={selectedPest} />}
    </Screen>
  );
};

export default MainScreen;
