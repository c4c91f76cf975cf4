import { useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import FormTextField from '../../../../components/FormTextField';
import IconButton from '../../../../components/IconButton';
import IntervalText from '../../../../components/IntervalText';
import WrapRow from '../../../../components/WrapRow';
import {
  needsLabelAmount,
  resolveInterval,
} from '../../../../domain/sprayLog/restrictions';
import { parseNumber } from '../../../../domain/validation/parseNumber';
import { formatIntervalAmount } from '../../../../i18n/format';
import { GAP } from '../../../../theme';
import RecordedGroups from '../RecordedGroups';
import { useInputRules } from '../useInputRules';
import { useSprayLogText } from '../useSprayLogText';

// The order of the tables and the product sheet, so that days and hours are not swapped.
const INTERVAL_ORDER = ['phi', 'rei'];
const RANGE_PATTERN = /\d\s*(-|–|to)\s*\d/;

const withoutLabelAmount = interval => ({
  ...interval,
  labelAmount: undefined,
});

const LabelAmountField = ({ name, type, interval }) => {
  const t = useSprayLogText();
  const { value = null } = parseNumber(useWatch({ name }) ?? '');
  const focusField = useRoute().params?.focusField;
  const isShorter = value !== null && value < interval.amount;
  return (
    <FormTextField
      name={name}
      label={t(`form.label.${type}`)}
      hint={
        isShorter
          ? t('form.label.shorter', { amount: formatIntervalAmount(interval) })
          : t('form.label.hint')
      }
      inputMode="decimal"
      autoFocus={name === focusField}
      rules={useInputRules('labelAmount')}
    />
  );
};

/** One product of the tank mix, whose inputs are under the form's field `name`. */
const ProductEntry = ({ name, product, onRemove }) => {
  const t = useSprayLogText();
  const nameRules = useInputRules('name');
  const textRules = useInputRules('text');
  const rate = useWatch({ name: `${name}.rate` });
  const isUnlisted = product.productId === null;
  const title = product.name || t('form.unlisted');
  const intervals = INTERVAL_ORDER.map(type => ({
    type,
    interval: resolveInterval(withoutLabelAmount(product[type])),
    isUnsettled: needsLabelAmount(withoutLabelAmount(product[type])),
  }));
  const details = [
    product.ingredients.join(', '),
    product.epaNumber && t('form.epaValue', { number: product.epaNumber }),
  ];

  return (
    <View role="group" aria-label={title} style={styles.entry}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <AppText variant="item">{title}</AppText>
          {!isUnlisted && (
            <WrapRow gap={6}>
              <RecordedGroups product={product} />
              <AppText
                variant="detail"
                color="textSecondary"
                style={styles.details}
              >
                {details.filter(Boolean).join(' · ')}
              </AppText>
            </WrapRow>
          )}
        </View>
        <IconButton
          variant="tinted"
          icon="close"
          label={t('form.removeProduct', { name: title })}
          onPress={onRemove}
        />
      </View>
      {isUnlisted ? (
        <>
          <FormTextField
            name={`${name}.name`}
            label={t('form.productName')}
            rules={nameRules}
          />
          <FormTextField
            name={`${name}.epaNumber`}
            label={t('form.epaNumber')}
            rules={textRules}
          />
        </>
      ) : (
        <WrapRow gap={GAP} style={styles.intervals}>
          {intervals.map(({ type, interval }) => (
            <View key={type} accessible style={styles.interval}>
              <AppText variant="detail" color="textSecondary">
                {t(`form.interval.${type}`)}
              </AppText>
              <IntervalText interval={interval} />
            </View>
          ))}
        </WrapRow>
      )}
      <FormTextField
        name={`${name}.rate`}
        label={t('form.rate')}
        hint={RANGE_PATTERN.test(rate) ? t('form.rateRange') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        rules={textRules}
      />
      {intervals
        .filter(({ isUnsettled }) => isUnsettled)
        .map(({ type, interval }) => (
          <LabelAmountField
            key={type}
            name={`${name}.${type}`}
            type={type}
            interval={interval}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: GAP },
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  identity: { flex: 1, gap: 4 },
  details: { flexShrink: 1 },
  intervals: { alignItems: 'flex-start' },
  interval: { flex: 1 },
});

export default ProductEntry;
