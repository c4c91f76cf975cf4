import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/SelectField';
import MultiSelectField from './MultiSelectField';

/** The pests that a product targets. A product with no crop yet asks for one first. */
const ProductPestsField = ({ control, catalog }) => {
  const { t } = useTranslation('editor');
  const { field: cropField, formState } = useController({
    control,
    name: 'cropId',
  });
  const { field } = useController({ control, name: 'pestIds' });

  const changeCrop = cropId => {
    cropField.onChange(cropId);
    field.onChange([]);
  };

  return (
    <>
      {formState.defaultValues.cropId === null && (
        <SelectField
          label={t('fields.cropId')}
          options={catalog
            .getCrops()
            .map(crop => ({ value: crop.id, label: crop.name }))}
          value={cropField.value}
          onChange={changeCrop}
        />
      )}
      {cropField.value && (
        <MultiSelectField
          label={t('forms.product.choosePests')}
          options={catalog.getCropPests(cropField.value).map(pest => ({
            value: pest.id,
            label: pest.name,
            detail: t(`common:kind.${pest.kind}`),
          }))}
          values={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
};

export default ProductPestsField;
