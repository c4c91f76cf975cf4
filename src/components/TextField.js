import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '../theme';
import Field, { useControlStyles } from './Field';

/** A labeled text input. `accessory` is beside the input; other props go to it. */
const TextField = ({
  label,
  hint,
  error,
  accessory,
  style,
  inputStyle,
  onBlur,
  onFocus,
  ...inputProps
}) => {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            controlStyles.control,
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && controlStyles.focused,
            error && controlStyles.invalid,
            inputStyle,
          ]}
        />
        {accessory}
      </View>
    </Field>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { flex: 1, minWidth: 0, fontSize: 16, color: colors.text },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
}));

export default TextField;
