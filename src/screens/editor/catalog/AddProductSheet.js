import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import {
  addProductToPest,
  isProductOnCrop,
} from '../../../domain/editing/targets';
import { getPhi } from '../../../domain/intervals';
import { useToast } from '../../../hooks/useToast';
import { formatInterval } from '../../../i18n/format';
import { formatProductIngredients } from './productText';
import { useDraftEditing } from './useDraftEditing';

/** Adds one of `products` to the pest, or starts a copy of it if it is another crop's. */
const AddProductSheet = ({ products, cropId, pestId, onClose }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const showToast = useToast();
  const { catalog, applyEdits } = useDraftEditing();

  const describeProduct = product =>
    isProductOnCrop(catalog, product, cropId)
      ? [
          formatProductIngredients(catalog, product),
          product.rateText,
          t('lists.phi', { interval: formatInterval(getPhi(product)) }),
          catalog
            .getDistinguishingPests(product, cropId)
            .map(pest => pest.name)
            .join(', '),
        ]
          .filter(Boolean)
          .join(' · ')
      : t('lists.otherCropProduct');

  const addProduct = productId => {
    const product = catalog.getProduct(productId);
    if (isProductOnCrop(catalog, product, cropId)) {
      applyEdits(addProductToPest(catalog, productId, pestId));
      showToast({ message: t('lists.added', { name: product.name }) });
    } else {
      navigation.navigate('ProductForm', {
        copyFromId: productId,
        cropId,
        pestId,
      });
    }
  };

  const createProduct = () => {
    onClose();
    navigation.navigate('ProductForm', { cropId, pestId });
  };

  return (
    <OptionSheet
      title={t('lists.products.add')}
      options={products.map(product => ({
        value: product.id,
        label: product.name,
        detail: describeProduct(product),
      }))}
      footer={
        <Button
          icon="add"
          label={t('forms.product.new')}
          onPress={createProduct}
        />
      }
      onSelect={addProduct}
      onClose={onClose}
    />
  );
};

export default AddProductSheet;
