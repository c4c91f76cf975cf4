import { StyleSheet } from 'react-native';
import { formatRating } from '../i18n/format';
import AppText from './AppText';

export const RATING_SYMBOLS = ['–', '+', '++', '+++', '++++'];

/** An efficacy `rating` from 0 to 4 as symbols, or "Not rated" for null. */
const RatingText = ({ rating }) =>
  rating === null ? (
    <AppText variant="detail" color="textSecondary">
      {formatRating(null)}
    </AppText>
  ) : (
    <AppText
      role="img"
      aria-label={formatRating(rating)}
      variant="heading"
      color="action"
      style={styles.symbols}
    >
      {RATING_SYMBOLS[rating]}
    </AppText>
  );

const styles = StyleSheet.create({
  symbols: { fontWeight: '800', letterSpacing: 1.5 },
});

export default RatingText;
