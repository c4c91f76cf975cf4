import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {
  INGREDIENT_SORT_KEYS,
  getIngredientRows,
} from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import CatalogTable from './CatalogTable';
import { createIngredientColumns } from './columns';
import GroupLegend from './GroupLegend';
import PestDropdown from './PestDropdown';

const ActiveIngredientsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const { pestId } = route.params;
  const pest = catalog.getPest(pestId);
  const columns = useMemo(() => createIngredientColumns(t), [t]);
  const sections = useMemo(
    () => [{ key: 'ingredients', rows: getIngredientRows(catalog, pest) }],
    [catalog, pest],
  );
  const [{ rows }] = sections;

  const openProducts = useCallback(
    row =>
      navigation.navigate('IngredientProducts', {
        pestId,
        ingredientId: row.id,
      }),
    [navigation, pestId],
  );

  return (
    <Screen>
      <Header
        title={t('tables.activeIngredients')}
        subtitle={t('tables.ingredientCount', {
          crop: catalog.getCrop(pest.cropId).name,
          count: rows.length,
        })}
        actions={<PestDropdown pest={pest} />}
      />
      {rows.length > 0 ? (
        <CatalogTable
          pest={pest}
          columns={columns}
          sections={sections}
          sortKeys={INGREDIENT_SORT_KEYS}
          header={<GroupLegend rows={rows} />}
          onRowPress={openProducts}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="flask-outline"
            title={t('tables.noIngredients.title')}
            message={t('tables.noIngredients.message', { pest: pest.name })}
            actionLabel={t('tables.noIngredients.action')}
            onAction={() => navigation.navigate('PestDetail', { pestId })}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default ActiveIngredientsScreen;
