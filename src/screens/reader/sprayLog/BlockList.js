import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import MediaImage from '../../../components/MediaImage';
import { getBlockSummaries } from '../../../domain/sprayLog/restrictions';
import { useCatalog } from '../../../hooks/useCatalog';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { useNow } from '../../../hooks/useNow';
import { formatShortDate } from '../../../i18n/format';
import { selectBlocks, selectRecordsByBlock } from '../../../store/sprayLog';
import { RADII } from '../../../theme';
import BlockStatus, { describeStatus } from './BlockStatus';
import NoSprays from './NoSprays';
import { useSprayLogText } from './useSprayLogText';

const BlockCard = ({ block, lastRecord, status }) => {
  const t = useSprayLogText();
  const navigation = useNavigation();
  const crop = useCatalog().getCrop(block.cropId);
  const lastSpray = lastRecord
    ? t('lastSpray', { date: formatShortDate(lastRecord.startedAt) })
    : t('noSprays');
  const isLengthened = status.lengthened.length > 0;
  const sentences = [
    block.name,
    block.cropName,
    ...(lastRecord ? describeStatus(t, status) : []),
    isLengthened && t('lengthened.badge'),
    lastSpray,
  ];
  return (
    <Card
      aria-label={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('SprayBlock', { blockId: block.id })}
    >
      <ListRow
        leading={
          <MediaImage
            kind="crop"
            cropName={block.cropName}
            mediaKey={crop?.imageKey}
            style={styles.image}
          />
        }
        title={block.name}
        subtitle={`${block.cropName} · ${lastSpray}`}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
      {lastRecord && <BlockStatus status={status} />}
      {isLengthened && (
        <Badge
          tone="warning"
          icon="arrow-up-circle"
          label={t('lengthened.badge')}
          style={styles.badge}
        />
      )}
    </Card>
  );
};

const BlockList = () => {
  const blocks = useSelector(selectBlocks);
  const recordsByBlock = useSelector(selectRecordsByBlock);
  return (
    <FlatList
      data={getBlockSummaries(blocks, recordsByBlock, useNow())}
      keyExtractor={summary => summary.block.id}
      renderItem={({ item }) => <BlockCard {...item} />}
      ListEmptyComponent={NoSprays}
      tabIndex={0}
      initialNumToRender={5}
      contentContainerStyle={useContentStyle()}
    />
  );
};

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: RADII.control },
  badge: { alignSelf: 'flex-start' },
});

export default BlockList;
