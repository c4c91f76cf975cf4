import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import WrapRow from '../../../components/WrapRow';
import { GROUP_COLOR_CHOICES, RADII, TOUCH_TARGET } from '../../../theme';
import EditorTextField from './EditorTextField';

const GroupColorField = ({ control }) => {
  const { t } = useTranslation('editor');
  const { field } = useController({ control, name: 'colorHex' });
  const colorNames = t('forms.group.colorNames', { returnObjects: true });
  return (
    <>
      <WrapRow role="radiogroup" aria-label={t('forms.sections.color')}>
        {GROUP_COLOR_CHOICES.map((color, index) => {
          const isSelected = color === field.value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={colorNames[index]}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {isSelected && (
                <Icon name="checkmark" size={26} color="onPrimary" />
              )}
            </Touchable>
          );
        })}
      </WrapRow>
      <EditorTextField
        control={control}
        name="colorHex"
        label={t('forms.group.colorCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
};

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default GroupColorField;
