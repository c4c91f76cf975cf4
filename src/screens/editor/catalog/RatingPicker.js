import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { RATING_SYMBOLS } from '../../../components/RatingText';
import Touchable from '../../../components/Touchable';
import { formatRating } from '../../../i18n/format';
import { RADII, TOUCH_TARGET, createStylesHook } from '../../../theme';

const RATINGS = [null, ...RATING_SYMBOLS.keys()];
// The row's subtitle says the rating in words, at any text size.
const MAX_SYMBOL_SCALE = 1.3;

/** One row of the efficacy grid. `subject` names the row for screen readers. */
const RatingPicker = ({ subject, value, onChange }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={`${t('fields.rating')}: ${subject}`}
      style={styles.track}
    >
      {RATINGS.map(rating => {
        const isSelected = rating === value;
        const selectedColor = rating === null ? 'text' : 'onAction';
        return (
          <Touchable
            key={String(rating)}
            role="radio"
            aria-label={`${subject}: ${formatRating(rating)}`}
            aria-checked={isSelected}
            onPress={() => onChange(rating)}
            style={[
              styles.cell,
              isSelected && (rating === null ? styles.unrated : styles.rated),
            ]}
          >
            <AppText
              variant="label"
              maxFontSizeMultiplier={MAX_SYMBOL_SCALE}
              color={isSelected ? selectedColor : 'textSecondary'}
            >
              {RATING_SYMBOLS[rating] ?? '?'}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    // Six touch targets fit a 320-wide screen only by using the card's padding.
    marginHorizontal: -9,
    borderRadius: RADII.control,
    backgroundColor: colors.tint,
  },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  rated: { backgroundColor: colors.action },
  unrated: {
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

export default RatingPicker;
