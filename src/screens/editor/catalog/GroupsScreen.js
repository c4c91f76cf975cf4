import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import GroupBadges from '../../../components/GroupBadges';
import { getRowKey } from '../../../domain/bundleTables';
import { getTextSortKey, sortBy } from '../../../domain/sorting';
import { formatGroups } from '../../../i18n/format';
import { selectDraftBundle } from '../../../store/draft';
import EditorList from './EditorList';
import ListScreen from './ListScreen';
import { useDeletion } from './useDeletion';

const GroupsScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const { modeGroups } = useSelector(selectDraftBundle);
  const { requestGroupDeletion } = useDeletion();

  const rows = sortBy(modeGroups, group =>
    getTextSortKey(formatGroups([group])),
  ).map(group => {
    const groupKey = getRowKey('modeGroups', group);
    return {
      key: groupKey,
      title: formatGroups([group]),
      subtitle: group.label,
      trailing: <GroupBadges groups={[group]} />,
      onPress: () => navigation.navigate('GroupForm', { groupKey }),
      onDelete: () => requestGroupDeletion(group),
    };
  });

  return (
    <ListScreen title={t('home.groups')} subtitle={t('home.shared')}>
      <EditorList
        rows={rows}
        textKey="groups"
        icon="color-palette-outline"
        onAdd={() => navigation.navigate('GroupForm')}
      />
    </ListScreen>
  );
};

export default GroupsScreen;
