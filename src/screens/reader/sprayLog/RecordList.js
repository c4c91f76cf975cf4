import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import WrapRow from '../../../components/WrapRow';
import { hasUnsettledInterval } from '../../../domain/sprayLog/restrictions';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { formatShortDate, formatTime } from '../../../i18n/format';
import { selectBlock } from '../../../store/sprayLog';
import NoSprays from './NoSprays';
import RecordedGroups from './RecordedGroups';
import { useSprayLogText } from './useSprayLogText';

const RecordCard = memo(({ record }) => {
  const t = useSprayLogText();
  const navigation = useNavigation();
  const block = useSelector(state => selectBlock(state, record.blockId));
  const details = [
    block?.name,
    record.pests.map(pest => pest.name).join(', '),
    record.applicator,
  ];
  return (
    <Card
      accessibilityHint={t('editHint')}
      onPress={() =>
        navigation.navigate('SprayRecordForm', { recordId: record.id })
      }
      style={styles.card}
    >
      <WrapRow gap={4} style={styles.spread}>
        <AppText variant="label" color="action">
          {formatShortDate(record.startedAt)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatTime(record.startedAt)} – {formatTime(record.endedAt)}
        </AppText>
      </WrapRow>
      {record.products.map((product, index) => (
        <View key={index} style={styles.product}>
          <View style={styles.productText}>
            <AppText variant="item">{product.name}</AppText>
            {product.rate ? (
              <AppText variant="value" color="textSecondary">
                {t('recordedRate', { rate: product.rate })}
              </AppText>
            ) : null}
          </View>
          <RecordedGroups product={product} />
        </View>
      ))}
      <Divider />
      <AppText variant="detail" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {hasUnsettledInterval(record) && (
        <Badge
          tone="warning"
          icon="help-circle"
          label={t('unsettled.badge')}
          style={styles.badge}
        />
      )}
    </Card>
  );
});

const renderRecord = ({ item }) => <RecordCard record={item} />;

/** A virtualized list of `records`. Other props go to the list. */
const RecordList = ({ records, ...listProps }) => (
  <FlatList
    data={records}
    renderItem={renderRecord}
    ListEmptyComponent={NoSprays}
    initialNumToRender={6}
    windowSize={7}
    tabIndex={0}
    contentContainerStyle={useContentStyle()}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  card: { gap: 8 },
  spread: { justifyContent: 'space-between' },
  product: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  productText: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});

export default RecordList;
