import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';

/** A segmented choice for the field `name`. A null value shows `nullValue` as chosen. */
const ChoiceField = ({ control, name, options, hint, nullValue = null }) => {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control, name });
  const label = t(`fields.${name}`);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value ?? nullValue}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default ChoiceField;
