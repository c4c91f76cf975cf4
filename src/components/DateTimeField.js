import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '../hooks/useServices';
import { formatShortDate, formatTime } from '../i18n/format';
import Button from './Button';
import FieldButton from './FieldButton';
import Sheet from './Sheet';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatShortDate },
  time: { icon: 'time-outline', formatValue: formatTime },
};

/** A field for the date or the time (`mode`) of the `Date` in `value`. */
const DateTimeField = ({
  mode,
  value,
  maximumDate,
  onChange,
  ...fieldProps
}) => {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const pickerProps = { mode, value, maximumDate, locale: i18n.language };

  // Android's picker is its own dialog, and iOS's is a view that needs a sheet.
  const picker =
    Platform.OS === 'android' ? (
      <DateTimePicker
        {...pickerProps}
        onChange={date => {
          closePicker();
          onChange(date);
        }}
        onDismiss={closePicker}
      />
    ) : (
      <Sheet
        title={fieldProps.label}
        onClose={closePicker}
        footer={<Button label={t('actions.done')} onPress={closePicker} />}
      >
        <DateTimePicker {...pickerProps} onChange={onChange} />
      </Sheet>
    );

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon={MODES[mode].icon}
        valueLabel={MODES[mode].formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && picker}
    </>
  );
};

export default DateTimeField;
