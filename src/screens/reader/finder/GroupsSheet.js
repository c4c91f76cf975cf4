import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import GroupBadges from '../../../components/GroupBadges';
import OptionSheet from '../../../components/OptionSheet';
import { getGroupChoices } from '../../../domain/spray/groupChoices';
import { isRotationExempt } from '../../../domain/spray/rotation';
import { useCatalog } from '../../../hooks/useCatalog';
import { formatGroups } from '../../../i18n/format';
import { GAP } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { UNKNOWN_GROUP } from './usePreviousSpray';

/** Edits the groups used last. */
const GroupsSheet = ({ finder: { crop, kinds, previousSpray }, onClose }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const { groups, recordedGroups, setGroups } = previousSpray;
  const choices = getGroupChoices(catalog, crop.id, kinds, [
    ...recordedGroups,
    ...groups,
  ]);
  const selectedKeys = groups.map(group => group.key);

  const options = choices.map(group => ({
    value: group.key,
    label: formatGroups(group === UNKNOWN_GROUP ? [] : [group]),
    detail: [group.label, isRotationExempt(group) && t('finder.groups.exempt')]
      .filter(Boolean)
      .join(' · '),
    leading: (
      <View aria-hidden style={styles.badge}>
        <GroupBadges groups={[group]} />
      </View>
    ),
  }));

  const toggleGroup = key => {
    const keys = toggleItem(selectedKeys, key);
    setGroups(choices.filter(group => keys.includes(group.key)));
  };

  return (
    <OptionSheet
      title={t('finder.groups.title')}
      subtitle={t('finder.groups.subtitle')}
      options={options}
      values={selectedKeys}
      onSelect={toggleGroup}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('common:actions.clear')}
            disabled={groups.length === 0}
            onPress={() => setGroups([])}
            style={styles.button}
          />
          <Button
            label={t('common:actions.done')}
            onPress={onClose}
            style={styles.button}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  badge: { minWidth: 46 },
  buttons: { flexDirection: 'row', gap: GAP },
  button: { flex: 1 },
});

export default GroupsSheet;
