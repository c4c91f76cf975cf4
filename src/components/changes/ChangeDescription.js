import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOrderChange } from '../../domain/diff/changeGroups';
import { GAP } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import DetailLine from './DetailLine';
import { formatDetail, formatSpokenLine, formatTitle } from './formatDetail';

const ACTION_ICONS = {
  added: { name: 'add-circle-outline', color: 'success' },
  changed: { name: 'create-outline', color: 'accent' },
  removed: { name: 'remove-circle-outline', color: 'danger' },
};
const WARNING_ICON = { name: 'warning', color: 'warning' };

export const getChangeTitle = (t, { title }) =>
  title.length > 0 ? formatTitle(title) : t('editor:changes.crops');

const getLines = (t, change, isForReader) => {
  const { action, subject, details } = change;
  const kind = details.find(item => item.isNew && item.field === 'kind');
  const lines = details
    .filter(detail => detail !== kind)
    .map(detail => formatDetail(detail, isForReader));
  if (isOrderChange(change)) {
    return [{ label: t(`editor:changes.orders.${subject.type}`) }];
  }
  return action === 'changed'
    ? lines
    : [
        { label: t(`editor:changes.${action}.${kind?.after ?? subject.type}`) },
        ...lines,
      ];
};

/** A change group in words, with old and new values. `isFlagged` makes it stand out. */
const ChangeDescription = ({
  change,
  isForReader = false,
  isFlagged = change.needsLabelCheck,
}) => {
  const { t } = useTranslation();
  const title = getChangeTitle(t, change);
  const lines = getLines(t, change, isForReader);
  const icon = isFlagged ? WARNING_ICON : ACTION_ICONS[change.action];
  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...lines.map(formatSpokenLine)].join('. ')}
      style={styles.description}
    >
      <Icon {...icon} size={22} />
      <View style={styles.text}>
        <AppText variant="item">{title}</AppText>
        {lines.map((line, index) => (
          <DetailLine key={index} line={line} isFlagged={isFlagged} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: GAP },
  text: { flex: 1, gap: 2 },
});

export default ChangeDescription;
