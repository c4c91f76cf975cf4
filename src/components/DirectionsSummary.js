import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRei, isIntervalCertain } from '../domain/intervals';
import { getHarvestInterval } from '../domain/spray/waits';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import IntervalText from './IntervalText';

const Direction = ({ label, children }) => (
  <View style={!useIsLargeText() && styles.column}>
    <AppText variant="detail" color="textSecondary">
      {label}
    </AppText>
    {children}
  </View>
);

/** A product's rate, and its waits before harvest and before re-entry. */
const DirectionsSummary = ({ product }) => {
  const { t } = useTranslation('reader');
  const isLargeText = useIsLargeText();
  const harvestInterval = getHarvestInterval(product);
  const rei = getRei(product);
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <Direction label={t('finder.directions.rate')}>
        <AppText variant="label">
          {product.rateText || t('common:seeLabel')}
        </AppText>
      </Direction>
      <Direction label={t('finder.directions.harvest')}>
        <IntervalText interval={harvestInterval} />
        {harvestInterval.amount !== null && !isIntervalCertain(rei) && (
          <AppText variant="badge" color="warning">
            {t('finder.directions.orReentry')}
          </AppText>
        )}
      </Direction>
      <Direction label={t('finder.directions.reentry')}>
        <IntervalText interval={rei} />
      </Direction>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default DirectionsSummary;
