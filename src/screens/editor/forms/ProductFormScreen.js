import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import SectionCard from '../../../components/SectionCard';
import SwitchRow from '../../../components/SwitchRow';
import {
  copyProductToCrop,
  readProduct,
  saveProduct,
} from '../../../domain/editing/products';
import { FIELD_RULES } from '../../../domain/validation/fieldRules';
import { formatProductCrops } from '../catalog/productText';
import { useDeletion } from '../catalog/useDeletion';
import DirectionFields from './DirectionFields';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import HazardFields from './HazardFields';
import ProductIngredientsField from './ProductIngredientsField';
import ProductPestsField from './ProductPestsField';
import { useEditorForm } from './useEditorForm';

const readRouteProduct = (
  catalog,
  { productId, copyFromId, pestId, ...params },
) => {
  const cropId = catalog.getPest(pestId)?.cropId ?? params.cropId;
  const values = copyFromId
    ? copyProductToCrop(catalog, copyFromId, cropId)
    : readProduct(catalog, productId, cropId);
  return !productId && pestId ? { ...values, pestIds: [pestId] } : values;
};

/**
 * The route gives `productId`, or for a new product an optional `copyFromId` on
 * another crop. `pestId` or `cropId` says which crop the directions are for.
 */
const ProductFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('editor');
  const { requestProductDeletion } = useDeletion();
  const form = useEditorForm({
    table: 'tradeProducts',
    rules: FIELD_RULES.tradeProducts,
    readValues: catalog => readRouteProduct(catalog, params),
    getEdits: saveProduct,
  });
  const { catalog, control, id, initialInputs } = form;
  const product = catalog.getProduct(id);
  const cropName = catalog.getCrop(initialInputs.cropId)?.name;
  const isShared = product && catalog.getProductCropIds(product).length > 1;

  return (
    <FormScreen
      form={form}
      title={t(product ? 'forms.product.edit' : 'forms.product.new')}
      subtitle={cropName}
      onDelete={product && (() => requestProductDeletion(product))}
    >
      {params.copyFromId && (
        <Notice
          tone="warning"
          message={t('forms.product.copied', { cropName })}
        />
      )}
      <SectionCard
        icon="pricetags-outline"
        title={t('forms.sections.identity')}
      >
        <EditorTextField
          control={control}
          name="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <EditorTextField
          control={control}
          name="epaNumber"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="organic"
          render={({ field }) => (
            <SwitchRow
              label={t('fields.organic')}
              hint={t('forms.hints.organic')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </SectionCard>
      <SectionCard icon="flask-outline" title={t('fields.ingredientIds')}>
        <ProductIngredientsField control={control} />
      </SectionCard>
      <SectionCard
        icon="document-text-outline"
        title={
          cropName
            ? t('forms.sections.cropDirections', { cropName })
            : t('forms.sections.directions')
        }
      >
        {isShared && (
          <Notice
            tone="warning"
            message={t('forms.product.shared', {
              cropName,
              cropNames: formatProductCrops(catalog, product),
            })}
          />
        )}
        <DirectionFields control={control} />
      </SectionCard>
      <SectionCard icon="warning-outline" title={t('forms.sections.hazards')}>
        <HazardFields control={control} />
      </SectionCard>
      <SectionCard icon="bug-outline" title={t('fields.pestIds')}>
        <ProductPestsField control={control} catalog={catalog} />
      </SectionCard>
    </FormScreen>
  );
};

export default ProductFormScreen;
