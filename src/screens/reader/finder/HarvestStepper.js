import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import {
  RADII,
  TOUCH_TARGET,
  TYPOGRAPHY,
  createStylesHook,
} from '../../../theme';

const MAX_DAY_COUNT = 999;
const INPUT_WIDTH = 64;
const MAX_INPUT_FONT_SCALE = 2;

/** The days until harvest, which can be stepped or typed. Blank means today. */
const HarvestStepper = ({ dayCount, onChange }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const todayText = isFocused ? '' : t('finder.harvest.today');
  return (
    <Card style={styles.card}>
      <AppText variant="item" style={styles.label}>
        {t('finder.harvest.label')}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          variant="tinted"
          icon="remove"
          label={t('finder.harvest.decrease')}
          disabled={dayCount === 0}
          onPress={() => onChange(dayCount - 1)}
        />
        <TextInput
          aria-label={t('finder.harvest.label')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          value={dayCount === 0 ? todayText : String(dayCount)}
          onChangeText={text => {
            // "1.5" must not become 15, so anything but whole days is refused.
            if (/^\d*$/.test(text) && Number(text) <= MAX_DAY_COUNT) {
              onChange(Number(text));
            }
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { width: INPUT_WIDTH * Math.min(fontScale, MAX_INPUT_FONT_SCALE) },
          ]}
        />
        <IconButton
          variant="tinted"
          icon="add"
          label={t('finder.harvest.increase')}
          disabled={dayCount === MAX_DAY_COUNT}
          onPress={() => onChange(dayCount + 1)}
        />
      </View>
    </Card>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingRight: 10,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 76 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.divider,
    color: colors.text,
    fontSize: TYPOGRAPHY.item.fontSize,
    fontWeight: '800',
    textAlign: 'center',
  },
}));

export default HarvestStepper;
