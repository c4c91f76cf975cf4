import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { getIngredientProductRows } from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import ProductTable from './ProductTable';

/** "Trade Names for Ingredient". */
const IngredientProductsScreen = ({ route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const { pestId, ingredientId } = route.params;
  const pest = catalog.getPest(pestId);
  const crop = catalog.getCrop(pest.cropId).name;

  const sections = useMemo(() => {
    const { forPest, forOtherPests } = getIngredientProductRows(
      catalog,
      pest,
      ingredientId,
    );
    const pestSection = {
      key: 'pest',
      icon: 'locate-outline',
      title: t('tables.forPest', { pest: pest.name }),
      rows: forPest,
      emptyMessage: t('tables.noProducts'),
    };
    const otherPestsSection = {
      key: 'otherPests',
      icon: 'albums-outline',
      title: t('tables.forOtherPests'),
      rows: forOtherPests,
    };
    return forOtherPests.length > 0
      ? [pestSection, otherPestsSection]
      : [pestSection];
  }, [catalog, ingredientId, pest, t]);

  return (
    <Screen>
      <Header
        title={catalog.getIngredient(ingredientId).name}
        subtitle={t('tables.ingredientProducts', { crop })}
      />
      <ProductTable pest={pest} sections={sections} />
    </Screen>
  );
};

export default IngredientProductsScreen;
