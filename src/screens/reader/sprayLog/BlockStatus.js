import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { TONES } from '../../../components/tones';
import { roundUpToMinute } from '../../../domain/sprayLog/sprayTimes';
import { formatDateTime } from '../../../i18n/format';
import { GAP, RADII, useColors } from '../../../theme';
import { useSprayLogText } from './useSprayLogText';

const NO_BREAK_SPACE = '\u00a0';

const APPEARANCES = {
  entry: {
    clear: { tone: 'success', icon: 'walk' },
    waiting: { tone: 'danger', icon: 'hand-left' },
    unknown: { tone: 'danger', icon: 'help-circle' },
  },
  harvest: {
    clear: { tone: 'success', icon: 'basket' },
    waiting: { tone: 'warning', icon: 'hourglass' },
    unknown: { tone: 'warning', icon: 'help-circle' },
  },
};

const describeRestriction = (t, activity, { state, until }) => {
  const title = t(`status.${activity}.${state}`);
  if (until === null) {
    return [title];
  }
  const time = formatDateTime(roundUpToMinute(until)).replace(
    / (?=[AP]M$)/,
    NO_BREAK_SPACE,
  );
  return [
    title,
    state === 'unknown' ? t(`status.${activity}.atLeast`, { time }) : time,
  ];
};

/** Returns the status as sentences for a screen reader. */
export const describeStatus = (t, status) =>
  Object.keys(APPEARANCES)
    .map(activity => describeRestriction(t, activity, status[activity]))
    .map(lines => lines.join(' '));

const Restriction = ({ activity, restriction }) => {
  const t = useSprayLogText();
  const { tone, icon } = APPEARANCES[activity][restriction.state];
  const { color, tint } = TONES[tone];
  const [title, time] = describeRestriction(t, activity, restriction);
  const isWaiting = restriction.state === 'waiting';
  return (
    <View
      accessible
      style={[styles.restriction, { backgroundColor: useColors()[tint] }]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <AppText variant={isWaiting ? 'detail' : 'item'} color={color}>
          {title}
        </AppText>
        {time && (
          <AppText variant={isWaiting ? 'item' : 'detail'} color={color}>
            {time}
          </AppText>
        )}
      </View>
    </View>
  );
};

/** When workers may enter a block and when it may be harvested. */
const BlockStatus = ({ status, isClearHidden }) => {
  const activities = Object.keys(APPEARANCES).filter(
    activity => !isClearHidden || status[activity].state !== 'clear',
  );
  return (
    activities.length > 0 && (
      <View style={styles.status}>
        {activities.map(activity => (
          <Restriction
            key={activity}
            activity={activity}
            restriction={status[activity]}
          />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  status: { gap: 6 },
  restriction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});

export default BlockStatus;
