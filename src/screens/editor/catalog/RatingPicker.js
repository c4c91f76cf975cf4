import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { RATING_SYMBOLS } from '../../../components/RatingText';
import Touchable from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatRating } from '../../../i18n/format';
import { RADII, TOUCH_TARGET, createStylesHook } from '../../../theme';

const RATINGS = [null, ...RATING_SYMBOLS.keys()];

/**
 * One row of the efficacy grid. It calls `onChange(id, rating)`.
 * `subject` names it for screen readers.
 */
const RatingPicker = ({ id, subject, value, onChange }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
            onPress={() => !isSelected && onChange(id, rating)}
            style={[
              styles.cell,
              isLargeText ? styles.largeCell : styles.equalCell,
              isSelected && (rating === null ? styles.unrated : styles.rated),
            ]}
          >
            <AppText
              variant="label"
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
    flexWrap: 'wrap',
    // Six touch targets fit a 320-wide screen only by using the card's padding.
    marginHorizontal: -9,
    borderRadius: RADII.control,
    backgroundColor: colors.tint,
  },
  cell: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  equalCell: { flexBasis: 0 },
  largeCell: { paddingHorizontal: 6 },
  rated: { backgroundColor: colors.action },
  unrated: {
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

export default memo(RatingPicker);
