import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import {
  getEnteredAmount,
  resolveInterval,
} from '../../../domain/sprayLog/restrictions';
import { formatIntervalAmount, formatShortDate } from '../../../i18n/format';
import { useSprayLogText } from './useSprayLogText';

const MAX_UNSETTLED_NOTICES = 3;

const formatTitle = ({ record, product }) =>
  `${product.name} · ${formatShortDate(record.startedAt)}`;

const describeLengthened = (t, { product, type }) => {
  const interval = product[type];
  const amount = getEnteredAmount(interval);
  return t(amount === null ? 'lengthened.added' : 'lengthened.message', {
    type: type.toUpperCase(),
    before: formatIntervalAmount({ ...interval, amount }),
    after: formatIntervalAmount(resolveInterval(interval)),
  });
};

const describeUnsettled = item =>
  [formatTitle(item), resolveInterval(item.product[item.type]).note]
    .filter(Boolean)
    .join('\n');

/** Names the sprays behind a lengthened or unknown wait in a block's `status`. */
const IntervalNotices = ({ status: { lengthened, unsettled } }) => {
  const t = useSprayLogText();
  const navigation = useNavigation();
  const hiddenCount = unsettled.length - MAX_UNSETTLED_NOTICES;

  const openLabelField = ({ record, product, type }) =>
    navigation.navigate('SprayRecordForm', {
      recordId: record.id,
      focusField: `entries.${record.products.indexOf(product)}.${type}`,
    });

  return (
    <>
      {lengthened.map((item, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="arrow-up-circle"
          title={formatTitle(item)}
          message={describeLengthened(t, item)}
        />
      ))}
      {unsettled.slice(0, MAX_UNSETTLED_NOTICES).map((item, index) => (
        <ListRow
          key={index}
          icon="document-text-outline"
          title={t('unsettled.action', { type: item.type.toUpperCase() })}
          subtitle={describeUnsettled(item)}
          onPress={() => openLabelField(item)}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('unsettled.more', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
};

export default IntervalNotices;
