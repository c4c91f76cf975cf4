import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RADII, createStylesHook, useColors } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** A search or filter box. `variant` is "header" when it is inside the header. */
const SearchField = ({ variant = 'body', style, ...inputProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isInHeader = variant === 'header';
  const color = isInHeader ? 'onPrimary' : 'text';
  const mutedColor = isInHeader ? 'onPrimaryMuted' : 'textSecondary';
  return (
    <View style={[styles.field, styles[variant], style]}>
      <Icon name="search" color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors[mutedColor]}
        cursorColor={colors[color]}
        {...inputProps}
        style={[styles.input, { color: colors[color] }]}
      />
      {inputProps.value ? (
        <IconButton
          icon="close-circle"
          label={t('actions.clear')}
          color={mutedColor}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.field,
  },
  body: { backgroundColor: colors.tint },
  header: { backgroundColor: colors.primaryRaised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default SearchField;
