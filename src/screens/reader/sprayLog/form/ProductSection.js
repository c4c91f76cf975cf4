import { Fragment, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import Divider from '../../../../components/Divider';
import Field from '../../../../components/Field';
import OptionSheet from '../../../../components/OptionSheet';
import SectionCard from '../../../../components/SectionCard';
import { getPhi, getRei } from '../../../../domain/intervals';
import { createProductEntry } from '../../../../domain/sprayLog/recordForm';
import {
  copyProduct,
  createUnlistedProduct,
} from '../../../../domain/sprayLog/records';
import { getIngredientNames } from '../../../../domain/tables';
import { formatInterval } from '../../../../i18n/format';
import { selectPublishedCatalog } from '../../../../store/bundle';
import { useSprayLogText } from '../useSprayLogText';
import ProductEntry from './ProductEntry';

const ProductSheet = ({ excludedIds, onAdd, onClose }) => {
  const t = useSprayLogText();
  const catalog = useSelector(selectPublishedCatalog);
  const cropId = useWatch({ name: 'cropId' });
  const products = catalog.getCropProducts(cropId);

  const describeProduct = product =>
    [
      [getIngredientNames(catalog, product.id), product.rateText?.trim()]
        .filter(Boolean)
        .join(' · '),
      `PHI: ${formatInterval(getPhi(product))}`,
      `REI: ${formatInterval(getRei(product))}`,
      catalog
        .getDistinguishingPests(product, cropId)
        .map(pest => pest.name)
        .join(', '),
    ]
      .filter(Boolean)
      .join('\n');

  const addUnlisted = () => {
    onClose();
    onAdd(createUnlistedProduct());
  };

  return (
    <OptionSheet
      title={t('form.addProduct')}
      subtitle={catalog.getCrop(cropId)?.name}
      options={products
        .filter(product => !excludedIds.includes(product.id))
        .map(product => ({
          value: product.id,
          label: product.name,
          detail: describeProduct(product),
        }))}
      footer={
        <Button
          variant="tinted"
          isCompact
          label={t('form.unlisted')}
          onPress={addUnlisted}
        />
      }
      onSelect={productId => onAdd(copyProduct(catalog, productId, cropId))}
      onClose={onClose}
    />
  );
};

const ProductSection = () => {
  const t = useSprayLogText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { errors } = useFormState({ name: 'entries' });
  const { fields, append, remove } = useFieldArray({
    name: 'entries',
    rules: { required: t('form.productRequired') },
  });
  return (
    <SectionCard icon="flask-outline" title={t('form.what')}>
      {fields.map(({ id, product }, index) => (
        <Fragment key={id}>
          <ProductEntry
            name={`entries.${index}`}
            product={product}
            onRemove={() => remove(index)}
          />
          <Divider />
        </Fragment>
      ))}
      <Field error={errors.entries?.root?.message}>
        <Button
          variant="tinted"
          isCompact
          icon="add"
          label={t(fields.length > 0 ? 'form.addToMix' : 'form.addProduct')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Field>
      {isSheetOpen && (
        <ProductSheet
          excludedIds={fields.map(({ product }) => product.productId)}
          onAdd={product =>
            append(createProductEntry(product), { shouldFocus: false })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SectionCard>
  );
};

export default ProductSection;
