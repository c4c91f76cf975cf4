import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import OptionSheet from '../../../components/OptionSheet';
import Touchable from '../../../components/Touchable';
import { TOUCH_TARGET, createStylesHook } from '../../../theme';

/** Shows how `title`, a part of the file, is read, and changes that in a sheet. */
const MappingRow = ({
  title,
  detail,
  valueLabel,
  tone,
  options,
  value,
  disabled,
  onChange,
}) => {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${title}: ${valueLabel}. ${detail}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="label" style={styles.title}>
              {title}
            </AppText>
            <Badge label={valueLabel} tone={tone} />
          </View>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={18} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          subtitle={detail}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  content: { flex: 1, gap: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  chevron: { paddingTop: 3 },
  title: { flexShrink: 1 },
}));

export default MappingRow;
