import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AfterLaunch from '../../../components/AfterLaunch';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SyncBanner from '../../../components/SyncBanner';
import SyncRefreshControl from '../../../components/SyncRefreshControl';
import { useIsPreview } from '../../../hooks/useCatalog';
import { useGridLayout } from '../../../hooks/useGridLayout';
import { cropOpened, selectLastCropId } from '../../../store/preferences';
import { GAP } from '../../../theme';
import InterruptedSprays from '../sprayLog/InterruptedSprays';
import WhatChangedCard from '../whatChanged/WhatChangedCard';
import CropCard from './CropCard';
import NoContentState from './NoContentState';
import SearchButton from './SearchButton';
import UpdateStatus from './UpdateStatus';
import { useCrops } from './useCrops';

const CropPickerScreen = ({ navigation }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const crops = useCrops();
  const isPreview = useIsPreview();
  const lastCropId = useSelector(selectLastCropId);
  const { tileWidth, listProps } = useGridLayout();
  const hasCrops = crops.length > 0;
  const hasPublishedCrops = hasCrops && !isPreview;

  const openCrop = cropId => {
    if (!isPreview) {
      dispatch(cropOpened(cropId));
    }
    navigation.navigate('Main', { cropId });
  };

  const actions = !isPreview && (
    <>
      <IconButton
        variant="header"
        icon="clipboard-outline"
        label={t('crops.sprayLog')}
        onPress={() => navigation.navigate('SprayLog')}
      />
      <IconButton
        variant="header"
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={t('common:appName')}
        titleVariant="display"
        subtitle={t(hasCrops ? 'crops.question' : 'crops.tagline')}
        leading={null}
        actions={actions}
      >
        {hasCrops && (
          <SearchButton onPress={() => navigation.navigate('Search')} />
        )}
      </Header>
      <FlatList
        key={listProps.numColumns}
        {...listProps}
        testID="crop-list"
        data={crops}
        initialNumToRender={3}
        renderItem={({ item: crop }) => (
          <CropCard
            crop={crop}
            width={tileWidth}
            isLastUsed={crop.id === lastCropId}
            onPress={() => openCrop(crop.id)}
          />
        )}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          hasPublishedCrops ? (
            <View>
              <InterruptedSprays style={styles.notice} />
              <SyncBanner style={styles.notice} />
              <WhatChangedCard style={styles.notice} />
            </View>
          ) : null
        }
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={<NoContentState />}
        ListFooterComponent={
          hasPublishedCrops ? (
            <AfterLaunch>
              <UpdateStatus />
            </AfterLaunch>
          ) : null
        }
      />
    </Screen>
  );
};

// The list's gap follows its header even when no notice is shown, so each
// notice brings its own margin instead.
const styles = StyleSheet.create({
  notices: { marginBottom: -GAP },
  notice: { marginBottom: GAP },
});

export default CropPickerScreen;
