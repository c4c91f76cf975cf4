import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { getTradeNameRows } from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import { GAP, GUTTER } from '../../../theme';
import PestDropdown from './PestDropdown';
import ProductTable from './ProductTable';

const SECTION_ICONS = {
  conventional: 'flask-outline',
  organic: 'leaf-outline',
};

const TradeNamesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const pest = catalog.getPest(route.params.pestId);
  const count = catalog.getPestProducts(pest.id).length;

  const sections = useMemo(
    () =>
      Object.entries(getTradeNameRows(catalog, pest)).map(([key, rows]) => ({
        key,
        rows,
        icon: SECTION_ICONS[key],
        title: t(`tables.${key}`),
        emptyMessage: t('tables.noProducts'),
      })),
    [catalog, pest, t],
  );

  return (
    <Screen>
      <Header
        title={t('tables.tradeNames')}
        subtitle={t('tables.productCount', {
          crop: catalog.getCrop(pest.cropId).name,
          count,
        })}
        actions={<PestDropdown pest={pest} />}
      />
      <ProductTable
        pest={pest}
        sections={sections}
        hasIngredientColumn
        header={
          count > 0 ? (
            <Button
              variant="secondary"
              isCompact
              icon="options-outline"
              label={t('main.whatCanISpray')}
              onPress={() =>
                navigation.navigate('SprayFinder', { pestId: pest.id })
              }
              style={styles.finder}
            />
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  finder: { marginTop: GAP + 2, marginHorizontal: GUTTER },
});

export default TradeNamesScreen;
