import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import GroupBadges from '../../../components/GroupBadges';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import WrapRow from '../../../components/WrapRow';
import { getLegendGroups } from '../../../domain/tables';
import { GUTTER, TOUCH_TARGET } from '../../../theme';

const LegendEntry = ({ groups, label }) => (
  <View style={styles.entry}>
    <GroupBadges groups={groups} />
    <AppText variant="detail" style={styles.label}>
      {label}
    </AppText>
  </View>
);

/** The colors of the groups in `rows`. A tap adds each group's name. */
const GroupLegend = ({ rows }) => {
  const { t } = useTranslation('reader');
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = getLegendGroups(rows);
  const schemes = [...new Set(groups.map(group => group.scheme))].join(' · ');
  return (
    <View style={styles.legend}>
      <Touchable
        aria-label={t('tables.legend.label')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <AppText variant="badge" color="textSecondary">
          {schemes || t('tables.columns.group')}
        </AppText>
        <View style={styles.label}>
          {!isExpanded && <GroupBadges groups={groups} />}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded && (
        <WrapRow gap={10} style={styles.entries}>
          {groups.map(group => (
            <LegendEntry
              key={group.key}
              groups={[group]}
              label={group.label ?? t('tables.legend.unnamed')}
            />
          ))}
          <LegendEntry groups={[]} label={t('common:unknownGroup')} />
          <AppText variant="detail" color="textSecondary">
            {t('tables.legend.stripes')}
          </AppText>
        </WrapRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { paddingHorizontal: GUTTER },
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  entries: { paddingBottom: 14 },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});

export default GroupLegend;
