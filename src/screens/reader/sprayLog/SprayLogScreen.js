import { useState } from 'react';
import { useSelector } from 'react-redux';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectRecords } from '../../../store/sprayLog';
import BackupPanel from './BackupPanel';
import BlockList from './BlockList';
import RecordList from './RecordList';
import RecordSprayBar from './RecordSprayBar';
import { useSprayLogText } from './useSprayLogText';
import { withLogStorage } from './withLogStorage';

const TABS = ['blocks', 'history', 'backup'];

const SprayLogScreen = () => {
  const t = useSprayLogText();
  const records = useSelector(selectRecords);
  const [tab, setTab] = useState('blocks');
  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={t('recordCount', { count: records.length })}
      >
        <SegmentedControl
          variant="header"
          label={t('title')}
          options={TABS.map(value => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      </Header>
      {tab === 'blocks' && <BlockList />}
      {tab === 'history' && <RecordList records={records} />}
      {tab === 'backup' ? <BackupPanel /> : <RecordSprayBar />}
    </Screen>
  );
};

export default withLogStorage(SprayLogScreen);
