import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getRei, isIntervalCertain } from '../domain/intervals';
import { getHarvestInterval } from '../domain/spray/waits';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatLabelText } from '../i18n/format';
import AppText from './AppText';
import IntervalText from './IntervalText';

const MIN_WIDTH_FOR_COLUMNS = 375;
const MAX_COLUMN_TEXT_LENGTH = 24;

const Direction = ({ label, isColumn, children }) => (
  <View style={isColumn ? styles.column : styles.row}>
    <AppText
      variant="detail"
      color="textSecondary"
      style={!isColumn && styles.label}
    >
      {label}
    </AppText>
    <View style={!isColumn && styles.value}>{children}</View>
  </View>
);

/** A product's rate and its two waits: in three columns if they fit, else in rows. */
const DirectionsSummary = ({ product }) => {
  const { t } = useTranslation('reader');
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const harvestInterval = getHarvestInterval(product);
  const rei = getRei(product);
  // "Harvest after: Until shuck split" would read as leave to harvest at that stage.
  const isGrowthStage =
    harvestInterval.amount === null && harvestInterval.note !== null;
  const hasLongText = [product.rateText, harvestInterval.note, rei.note].some(
    text => text?.length > MAX_COLUMN_TEXT_LENGTH,
  );
  const isColumn =
    width >= MIN_WIDTH_FOR_COLUMNS &&
    !isLargeText &&
    !hasLongText &&
    !isGrowthStage;
  return (
    <View style={isColumn ? styles.row : styles.rows}>
      <Direction label={t('finder.directions.rate')} isColumn={isColumn}>
        <AppText variant="label">{formatLabelText(product.rateText)}</AppText>
      </Direction>
      <Direction
        label={t(isGrowthStage ? 'product.phi' : 'finder.directions.harvest')}
        isColumn={isColumn}
      >
        <IntervalText interval={harvestInterval} />
        {harvestInterval.amount !== null && !isIntervalCertain(rei) && (
          <AppText variant="badge" color="warning">
            {t('finder.directions.orReentry')}
          </AppText>
        )}
      </Direction>
      <Direction label={t('finder.directions.reentry')} isColumn={isColumn}>
        <IntervalText interval={rei} />
      </Direction>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: 4 },
  row: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
  label: { flex: 4 },
  value: { flex: 5 },
});

export default DirectionsSummary;
