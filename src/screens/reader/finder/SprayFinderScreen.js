import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import LabelNotice from '../../../components/LabelNotice';
import Notice from '../../../components/Notice';
import ProductSheet from '../../../components/ProductSheet';
import Screen from '../../../components/Screen';
import { SAME_DAY_REI_LIMIT_HOURS } from '../../../domain/spray/reasons';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { GAP } from '../../../theme';
import CandidateCard from './CandidateCard';
import FilterChips from './FilterChips';
import HarvestStepper from './HarvestStepper';
import ListTabs from './ListTabs';
import { useSprayFinder } from './useSprayFinder';

const MAX_NAMED_PEST_COUNT = 2;

/** "What can I spray?" */
const SprayFinderScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const contentStyle = useContentStyle();
  const finder = useSprayFinder(route.params.pestId);
  const [listName, setListName] = useState('fits');
  const [openCandidate, setOpenCandidate] = useState(null);
  const { crop, pests, lists, filters, hasProducts } = finder;
  const entries = lists[listName];
  const pestNames =
    pests.length > MAX_NAMED_PEST_COUNT
      ? t('finder.pests.count', { count: pests.length })
      : pests.map(pest => pest.name).join(', ');

  const inputs = (
    <View style={styles.inputs}>
      <HarvestStepper
        dayCount={filters.daysUntilHarvest}
        onChange={daysUntilHarvest =>
          finder.updateFilters({ daysUntilHarvest })
        }
      />
      <FilterChips finder={finder} />
      {hasProducts && (
        <ListTabs lists={lists} value={listName} onChange={setListName} />
      )}
      {entries.length > 0 && (
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {t(`finder.lists.${listName}.hint`, {
            context: pests.length > 1 ? 'severalPests' : undefined,
          })}
          {listName === 'fits' &&
            filters.daysUntilHarvest === 0 &&
            ` ${t('finder.lists.fits.today', {
              hourCount: SAME_DAY_REI_LIMIT_HOURS,
            })}`}
        </AppText>
      )}
    </View>
  );

  const emptyState = hasProducts ? (
    <Notice message={t(`finder.lists.${listName}.empty`)} />
  ) : (
    <EmptyState
      icon="pricetags-outline"
      title={t('tables.noProducts')}
      message={t('finder.noProducts.message')}
      actionLabel={t('finder.noProducts.action')}
      onAction={() =>
        navigation.navigate('PestDetail', { pestId: pests[0].id })
      }
    />
  );

  return (
    <Screen>
      <Header
        title={t('main.whatCanISpray')}
        subtitle={`${crop.name} · ${pestNames}`}
      />
      <FlatList
        data={entries}
        keyExtractor={entry => entry.candidate.product.id}
        renderItem={({ item }) => (
          <CandidateCard
            entry={item}
            pestCount={pests.length}
            onOpen={setOpenCandidate}
          />
        )}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={inputs}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<LabelNotice cropId={crop.id} />}
        contentContainerStyle={contentStyle}
      />
      {openCandidate && (
        <ProductSheet
          productId={openCandidate.product.id}
          pestId={openCandidate.targets[0].pest.id}
          recordParams={{
            pestIds: openCandidate.targets.map(target => target.pest.id),
            blockId: finder.previousSpray.block?.id,
          }}
          onClose={() => setOpenCandidate(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  inputs: { gap: GAP },
  hint: { paddingHorizontal: 4 },
});

export default SprayFinderScreen;
