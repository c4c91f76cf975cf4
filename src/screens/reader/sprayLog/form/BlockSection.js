import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import Chip from '../../../../components/Chip';
import Field from '../../../../components/Field';
import SectionCard from '../../../../components/SectionCard';
import SelectField from '../../../../components/SelectField';
import WrapRow from '../../../../components/WrapRow';
import {
  NEW_BLOCK_ID,
  getInitialBlockId,
} from '../../../../domain/sprayLog/recordForm';
import { selectPublishedCatalog } from '../../../../store/bundle';
import { selectCropBlocks } from '../../../../store/sprayLog';
import BlockNameField from '../BlockNameField';
import { useSprayLogText } from '../useSprayLogText';

const MAX_CHIP_COUNT = 8;

const toOption = ({ id, name }) => ({ value: id, label: name });

const CropField = ({ cropId }) => {
  const t = useSprayLogText();
  const store = useStore();
  const { setValue } = useFormContext();
  const crops = useSelector(selectPublishedCatalog).getCrops();

  const changeCrop = nextCropId => {
    if (nextCropId !== cropId) {
      const blocks = selectCropBlocks(store.getState(), nextCropId);
      setValue('cropId', nextCropId);
      setValue('blockId', getInitialBlockId(blocks));
      setValue('pests', []);
    }
  };

  return (
    <SelectField
      label={t('form.crop')}
      options={crops.map(toOption)}
      value={cropId}
      onChange={changeCrop}
    />
  );
};

const BlockChoice = ({ blocks, field, error }) => {
  const t = useSprayLogText();
  const options = [
    ...blocks.map(toOption),
    { value: NEW_BLOCK_ID, label: t('form.newBlock'), icon: 'add' },
  ];
  if (options.length > MAX_CHIP_COUNT) {
    return (
      <SelectField
        label={t('form.block')}
        options={options}
        value={field.value}
        error={error}
        onChange={field.onChange}
      />
    );
  }
  return (
    <Field error={error}>
      <WrapRow role="radiogroup" aria-label={t('form.block')}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={icon}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </WrapRow>
    </Field>
  );
};

/** Directions differ by crop, so the crop is fixed once there is a product. */
const BlockSection = ({ canChangeCrop }) => {
  const t = useSprayLogText();
  const [cropId, entries] = useWatch({ name: ['cropId', 'entries'] });
  const blocks = useSelector(state => selectCropBlocks(state, cropId));
  const { field, fieldState } = useController({
    name: 'blockId',
    rules: { required: t('form.blockRequired') },
  });
  return (
    <SectionCard icon="grid-outline" title={t('form.where')}>
      {canChangeCrop && entries.length === 0 && <CropField cropId={cropId} />}
      {blocks.length > 0 && (
        <BlockChoice
          blocks={blocks}
          field={field}
          error={fieldState.error?.message}
        />
      )}
      {field.value === NEW_BLOCK_ID && (
        <BlockNameField
          cropId={cropId}
          hint={t('form.blockHint')}
          autoFocus={blocks.length > 0}
        />
      )}
    </SectionCard>
  );
};

export default BlockSection;
