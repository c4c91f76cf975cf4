import { useTranslation } from 'react-i18next';
import { formatIntervalAmount, roundIntervalAmount } from '../i18n/format';
import AppText from './AppText';

/**
 * A PHI or REI from `getPhi` or `getRei`: its number with its note below, or
 * "See label". `hasUnit` is false under a heading that names the unit.
 */
const IntervalText = ({ interval, hasUnit = true, variant = 'label' }) => {
  const { t } = useTranslation();
  const { amount, note } = interval;
  return (
    <>
      {amount !== null && (
        <AppText variant={variant}>
          {hasUnit
            ? formatIntervalAmount(interval)
            : roundIntervalAmount(amount)}
        </AppText>
      )}
      {(note || amount === null) && (
        <AppText variant="badge" color="warning">
          {note ?? t('seeLabel')}
        </AppText>
      )}
    </>
  );
};

export default IntervalText;
