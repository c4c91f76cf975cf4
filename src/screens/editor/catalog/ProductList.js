import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { movePestProduct } from '../../../domain/editing/reorder';
import { getAddableProducts } from '../../../domain/editing/targets';
import { sortByName } from '../../../domain/sorting';
import AddProductSheet from './AddProductSheet';
import EditorList from './EditorList';
import ProductFacts from './ProductFacts';
import { formatProductIngredients } from './productText';
import { useDeletion } from './useDeletion';
import { useDraftEditing } from './useDraftEditing';

/** The products of `pest` in the editor's order, or without it all of the crop's. */
const ProductList = ({ cropId, pest, header }) => {
  const navigation = useNavigation();
  const { catalog, applyEdits } = useDraftEditing();
  const { requestProductDeletion, requestProductRemoval } = useDeletion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pestId = pest?.id;
  const products = pest
    ? catalog.getPestProducts(pestId)
    : sortByName(catalog.getCropProducts(cropId));

  const rows = products.map(product => ({
    key: product.id,
    title: product.name,
    subtitle: formatProductIngredients(catalog, product),
    badges: <ProductFacts product={product} />,
    onPress: () =>
      navigation.navigate('ProductForm', { productId: product.id, cropId }),
    onRemove: pest && (() => requestProductRemoval(product, pest)),
    onDelete: () => requestProductDeletion(product),
  }));

  const addProduct = () =>
    getAddableProducts(catalog, cropId, pestId).length > 0
      ? setIsSheetOpen(true)
      : navigation.navigate('ProductForm', { cropId, pestId });

  return (
    <>
      <EditorList
        rows={rows}
        textKey="products"
        icon="pricetags-outline"
        header={header}
        onAdd={addProduct}
        onMove={
          pest &&
          ((...indexes) =>
            applyEdits(movePestProduct(catalog, pestId, ...indexes)))
        }
      />
      {isSheetOpen && (
        <AddProductSheet
          products={getAddableProducts(catalog, cropId, pestId)}
          cropId={cropId}
          pestId={pestId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ProductList;
