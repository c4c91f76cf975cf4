import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/OptionSheet';
import { getBlockingProducts } from '../../../domain/editing/deletions';
import { selectDraftCatalog } from '../../../store/draft';
import { formatProductCrops } from '../catalog/productText';

/** Leads to the products that contain the ingredient. */
const IngredientProductsRow = ({ ingredientId }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const catalog = useSelector(selectDraftCatalog);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const products = getBlockingProducts(catalog, ingredientId);
  const title = t('forms.ingredient.productCount', { count: products.length });
  return (
    products.length > 0 && (
      <Card>
        <ListRow
          icon="pricetags-outline"
          title={title}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <OptionSheet
            title={title}
            options={products.map(product => ({
              value: product.id,
              label: product.name,
              detail: formatProductCrops(catalog, product),
            }))}
            onSelect={productId =>
              navigation.push('ProductForm', { productId })
            }
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </Card>
    )
  );
};

export default IngredientProductsRow;
