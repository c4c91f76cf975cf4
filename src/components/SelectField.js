import { useState } from 'react';
import FieldButton from './FieldButton';
import OptionSheet from './OptionSheet';

/** A field that chooses one of `options` (as for `OptionSheet`) in a sheet. */
const SelectField = ({ options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
