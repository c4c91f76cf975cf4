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
// A fraction is accepted and rounded down: dropping the point of "1.5" gives 15.
const DAY_COUNT_PATTERN = /^(\d{0,3})(?:[.,]\d*)?$/;
const INPUT_WIDTH = 64;
const MAX_INPUT_FONT_SCALE = 2;

/** The days until harvest, which can be stepped or typed. Blank means today. */
const HarvestStepper = ({ dayCount, onChange }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState(null);
  const dayCountText = dayCount === 0 ? '' : String(dayCount);

  const typeText = text => {
    const [match, wholeDays] = DAY_COUNT_PATTERN.exec(text) ?? [];
    if (match !== undefined) {
      setTypedText(text);
      onChange(Number(wholeDays));
    }
  };

  const stepDayCount = step => {
    setTypedText(null);
    onChange(dayCount + step);
  };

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
          onPress={() => stepDayCount(-1)}
        />
        <TextInput
          aria-label={t('finder.harvest.label')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          value={typedText ?? (dayCountText || t('finder.harvest.today'))}
          onChangeText={typeText}
          onFocus={() => setTypedText(dayCountText)}
          onBlur={() => setTypedText(null)}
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
          onPress={() => stepDayCount(1)}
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
