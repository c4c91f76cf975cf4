import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import FieldButton from '../../../components/FieldButton';
import PestSheet from '../../../components/PestSheet';
import SyncBanner from '../../../components/SyncBanner';
import SyncRefreshControl from '../../../components/SyncRefreshControl';
import { KIND_ICONS, PEST_KINDS } from '../../../constants/kinds';
import { useCatalog } from '../../../hooks/useCatalog';
import { useGridLayout } from '../../../hooks/useGridLayout';
import { GAP, createStylesHook } from '../../../theme';
import PestTile from './PestTile';
import { useRowScroll } from './useRowScroll';

/** The dropdown and the tiles for the pests of one crop and kind. */
const PestGrid = ({
  crop,
  kind,
  pests,
  selectedPest,
  onSelectKind,
  onSelectPest,
}) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { tileWidth, listProps } = useGridLayout();
  const { scrollToRow, scrollProps } = useRowScroll(
    Math.ceil(pests.length / listProps.numColumns),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherKind = PEST_KINDS.find(value => value !== kind);
  const hasOtherKind =
    useCatalog().getPestsOfKind(crop.id, otherKind).length > 0;

  const revealPest = pestId => {
    onSelectPest(pestId);
    const index = pests.findIndex(pest => pest.id === pestId);
    scrollToRow(Math.floor(index / listProps.numColumns));
  };

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      {selectedPest && (
        <FieldButton
          testID="pest-dropdown"
          aria-label={t('main.choosePest', { pest: selectedPest.name })}
          valueLabel={selectedPest.name}
          controlStyle={styles.dropdown}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        key={listProps.numColumns}
        {...listProps}
        {...scrollProps}
        data={pests}
        initialNumToRender={4}
        renderItem={({ item: pest }) => (
          <PestTile
            pest={pest}
            width={tileWidth}
            isSelected={pest === selectedPest}
            onPress={() => onSelectPest(pest.id)}
          />
        )}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={KIND_ICONS[kind]}
            title={t(`main.empty.${kind}`)}
            message={t('main.empty.message', { crop: crop.name })}
            actionLabel={t(`main.show.${otherKind}`)}
            onAction={hasOtherKind ? () => onSelectKind(otherKind) : undefined}
          />
        }
      />
      {isSheetOpen && (
        <PestSheet
          cropId={crop.id}
          kind={kind}
          value={selectedPest?.id}
          onSelect={revealPest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  header: { gap: GAP },
  dropdown: { borderColor: colors.divider, backgroundColor: colors.surface },
}));

export default PestGrid;
