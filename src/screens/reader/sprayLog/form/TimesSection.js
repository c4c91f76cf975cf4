import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import DateTimeField from '../../../../components/DateTimeField';
import Notice from '../../../../components/Notice';
import SectionCard from '../../../../components/SectionCard';
import WrapRow from '../../../../components/WrapRow';
import {
  isFutureDate,
  isOvernight,
  setEndTime,
  setSprayDate,
  setStartTime,
} from '../../../../domain/sprayLog/sprayTimes';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatShortDate } from '../../../../i18n/format';
import { GAP } from '../../../../theme';
import { useSprayLogText } from '../useSprayLogText';

const TimesSection = () => {
  const t = useSprayLogText();
  const timeStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({
    name: 'times',
    rules: {
      validate: value =>
        !isFutureDate(value, Date.now()) || t('form.futureDate'),
    },
  });
  return (
    <SectionCard icon="calendar-outline" title={t('form.when')}>
      <DateTimeField
        mode="date"
        label={t('form.date')}
        value={new Date(times.startedAt)}
        maximumDate={new Date()}
        error={fieldState.error?.message}
        onChange={day => onChange(setSprayDate(times, day))}
      />
      <WrapRow gap={GAP}>
        <DateTimeField
          mode="time"
          label={t('form.start')}
          value={new Date(times.startedAt)}
          onChange={time => onChange(setStartTime(times, time))}
          style={timeStyle}
        />
        <DateTimeField
          mode="time"
          label={t('form.end')}
          value={new Date(times.endedAt)}
          onChange={time => onChange(setEndTime(times, time))}
          style={timeStyle}
        />
      </WrapRow>
      {isOvernight(times) && (
        <Notice
          icon="moon-outline"
          message={t('form.overnight', {
            date: formatShortDate(times.endedAt),
          })}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: 135 },
  fullWidth: { width: '100%' },
});

export default TimesSection;
