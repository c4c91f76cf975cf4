import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Field, { useControlStyles } from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that shows `valueLabel` and opens a picker when pressed. */
const FieldButton = ({
  label,
  hint,
  error,
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  style,
  controlStyle,
  ...props
}) => {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const text = valueLabel ?? placeholder ?? t('choose');
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={label ? `${label}: ${text}` : text}
        {...props}
        style={[
          controlStyles.control,
          styles.button,
          error && controlStyles.invalid,
          controlStyle,
        ]}
      >
        <AppText
          color={valueLabel ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});

export default FieldButton;
