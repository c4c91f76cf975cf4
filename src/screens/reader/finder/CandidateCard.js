import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DirectionsSummary from '../../../components/DirectionsSummary';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import ProductTraits from '../../../components/ProductTraits';
import RatingText from '../../../components/RatingText';
import { getRotationCode } from '../../../domain/spray/rotation';
import { formatIntervalAmount } from '../../../i18n/format';

const Reason = ({ reason: { code, isExclusion, interval, groups = [] } }) => {
  const { t } = useTranslation('reader');
  const color = isExclusion ? 'danger' : 'warning';
  const codes = [...new Set(groups.map(group => getRotationCode(group.code)))];
  const text = t(`finder.reasons.${code}`, {
    amount: interval && formatIntervalAmount(interval),
    codes: codes.join(', '),
    count: codes.length,
  });
  return (
    <View style={styles.reason}>
      <Icon
        name={isExclusion ? 'close-circle' : 'warning'}
        size={18}
        color={color}
      />
      <AppText variant="label" color={color} style={styles.flexible}>
        {/* A ruled-out card shows no directions, so its reason carries the note. */}
        {isExclusion && interval?.note ? `${text} (${interval.note})` : text}
      </AppText>
    </View>
  );
};

const Coverage = ({ candidate, pestCount }) => {
  const { t } = useTranslation('reader');
  return (
    <View>
      <AppText variant="badge" color="action">
        {t('finder.coverage', {
          coveredCount: candidate.coveredPestCount,
          pestCount,
        })}
      </AppText>
      {candidate.targets.map(({ pest, efficacy }) => (
        <View key={pest.id} style={styles.row}>
          <AppText variant="value" style={styles.flexible}>
            {pest.name}
          </AppText>
          <RatingText rating={efficacy?.rating ?? null} />
        </View>
      ))}
    </View>
  );
};

/** One product of a list, with its reasons. `pestCount` is the number chosen. */
const CandidateCard = ({
  entry: { candidate, reasons },
  pestCount,
  onOpen,
}) => {
  const { t } = useTranslation('reader');
  const { product, ingredients, targets } = candidate;
  const isRuledOut = reasons.some(reason => reason.isExclusion);
  const [{ pest, efficacy }] = targets;
  const hasOneRating = pestCount === 1 && !isRuledOut;
  return (
    <Card
      testID="candidate"
      onPress={() => onOpen(candidate)}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="item" style={styles.flexible}>
          {product.name}
        </AppText>
        {hasOneRating && <RatingText rating={efficacy?.rating ?? null} />}
      </View>
      <ProductTraits product={product} kind={pest.kind} />
      {hasOneRating && efficacy && ingredients.length > 1 && (
        <AppText variant="detail" color="textSecondary">
          {t('product.ratingSource', { name: efficacy.ingredient.name })}
        </AppText>
      )}
      {pestCount > 1 && !isRuledOut && (
        <Coverage candidate={candidate} pestCount={pestCount} />
      )}
      {reasons.map(reason => (
        <Reason key={reason.code} reason={reason} />
      ))}
      {!isRuledOut && (
        <>
          <Divider />
          <DirectionsSummary product={product} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  reason: { flexDirection: 'row', gap: 6 },
  flexible: { flex: 1 },
});

export default memo(CandidateCard);
