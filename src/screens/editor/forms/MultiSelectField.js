import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/OptionSheet';
import { toggleItem } from '../../../utils/collections';

/**
 * The chosen `values` as removable rows, and a sheet of `options` to choose
 * more. With `onCreate`, the sheet also has a button named `createLabel`.
 */
const MultiSelectField = ({
  label,
  options,
  values,
  onChange,
  createLabel,
  onCreate,
}) => {
  const { t } = useTranslation('editor');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  const toggleValue = value => onChange(toggleItem(values, value));

  const createOption = () => {
    closeSheet();
    onCreate();
  };

  const footer = (
    <>
      {onCreate && (
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={createLabel}
          onPress={createOption}
        />
      )}
      <Button label={t('common:actions.done')} onPress={closeSheet} />
    </>
  );

  return (
    <>
      {values.length > 0 && (
        <View>
          {options
            .filter(option => values.includes(option.value))
            .map(option => (
              <ListRow
                key={option.value}
                title={option.label}
                subtitle={option.detail}
                trailing={
                  <IconButton
                    icon="close-circle-outline"
                    label={t('forms.removeItem', { name: option.label })}
                    onPress={() => toggleValue(option.value)}
                  />
                }
              />
            ))}
        </View>
      )}
      <Button
        isCompact
        variant="tinted"
        icon="add"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          values={values}
          footer={footer}
          onSelect={toggleValue}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default MultiSelectField;
