import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { TONES } from '../../../components/tones';
import Touchable from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADII, createStylesHook, useColors } from '../../../theme';

const TABS = [
  { name: 'fits', tone: TONES.success, icon: 'checkmark-circle' },
  { name: 'checkLabel', tone: TONES.warning, icon: 'warning' },
  { name: 'ruledOut', tone: TONES.danger, icon: 'close-circle' },
];

/** The size of each of the three `lists`, and the choice of which is shown. */
const ListTabs = ({ lists, value, onChange }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={[styles.tabs, !isLargeText && styles.row]}>
      {TABS.map(({ name, tone, icon }) => {
        const isSelected = name === value;
        const title = t(`finder.lists.${name}.title`);
        const count = lists[name].length;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('finder.lists.label', { title, count })}
            onPress={() => onChange(name)}
            style={[
              styles.tab,
              isLargeText ? styles.wideTab : styles.narrowTab,
              isSelected && {
                borderColor: colors[tone.color],
                backgroundColor: colors[tone.tint],
              },
            ]}
          >
            <View style={styles.count}>
              <Icon name={icon} size={18} color={tone.color} />
              <AppText variant="title" color={tone.color}>
                {count}
              </AppText>
            </View>
            <AppText variant="badge" isCentered style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  tabs: { gap: 8 },
  row: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: RADII.image,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  narrowTab: { flex: 1, paddingHorizontal: 1 },
  wideTab: { flexDirection: 'row', gap: 12, paddingHorizontal: 14 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
}));

export default ListTabs;
