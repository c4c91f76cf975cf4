import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { getBlockStatus } from '../../../domain/sprayLog/restrictions';
import { useDialog } from '../../../hooks/useDialog';
import { useNow } from '../../../hooks/useNow';
import { selectBlock, selectBlockRecords } from '../../../store/sprayLog';
import { GAP } from '../../../theme';
import BlockStatus from './BlockStatus';
import EditBlockSheet from './EditBlockSheet';
import IntervalNotices from './IntervalNotices';
import RecordList from './RecordList';
import RecordSprayBar from './RecordSprayBar';
import { useLogDeletion } from './useLogDeletion';
import { useSprayLogText } from './useSprayLogText';
import { withLogStorage } from './withLogStorage';

const StatusSection = ({ records }) => {
  const t = useSprayLogText();
  const status = getBlockStatus(records, useNow());
  return (
    <View style={styles.section}>
      <Card>
        <BlockStatus status={status} />
        <IntervalNotices status={status} />
        <AppText variant="detail" color="textSecondary">
          {t('status.basis')}
        </AppText>
      </Card>
      <AppText role="heading" variant="heading">
        {t('history')}
      </AppText>
    </View>
  );
};

const SprayBlockScreen = ({ navigation, route }) => {
  const { blockId } = route.params;
  const t = useSprayLogText();
  const { confirm } = useDialog();
  const { deleteBlock } = useLogDeletion();
  const block = useSelector(state => selectBlock(state, blockId));
  const records = useSelector(state => selectBlockRecords(state, blockId));
  const [isEditing, setIsEditing] = useState(false);

  // A deleted block's screen stays mounted until its transition ends.
  if (!block) {
    return (
      <Screen>
        <Header title={t('title')} />
      </Screen>
    );
  }

  const confirmDeletion = async () => {
    setIsEditing(false);
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('block.deleteTitle', { name: block.name }),
      message: t('block.deleteMessage', { count: records.length }),
      confirmLabel: t('block.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      deleteBlock(block, records);
    }
  };

  const recordCount = t('recordCount', { count: records.length });
  return (
    <Screen>
      <Header
        title={block.name}
        subtitle={`${block.cropName} · ${recordCount}`}
        actions={
          <IconButton
            variant="header"
            icon="create-outline"
            label={t('block.edit')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <RecordList
        records={records}
        ListHeaderComponent={
          records.length > 0 ? <StatusSection records={records} /> : null
        }
      />
      <RecordSprayBar blockId={blockId} />
      {isEditing && (
        <EditBlockSheet
          block={block}
          onDelete={confirmDeletion}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ section: { gap: GAP } });

export default withLogStorage(SprayBlockScreen);
