import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAudioClip } from '../hooks/useAudioClip';
import { useDevice } from '../hooks/useServices';
import { formatClipTime } from '../i18n/format';
import { TOUCH_TARGET, createStylesHook, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ACCESSIBLE_STEP_SECONDS = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STATUSES_WITH_MESSAGE = ['downloading', 'needsConnection', 'failed'];

const ScrubBar = ({ elapsedSeconds, totalSeconds, onSeek }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const seconds = Math.min(draggedSeconds ?? elapsedSeconds, totalSeconds);
  const elapsed = formatClipTime(seconds);
  const total = formatClipTime(totalSeconds);

  const stepPosition = ({ nativeEvent: { actionName } }) => {
    const sign = actionName === 'increment' ? 1 : -1;
    const target = seconds + sign * ACCESSIBLE_STEP_SECONDS;
    onSeek(Math.max(0, Math.min(target, totalSeconds)));
  };

  return (
    <>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, so VoiceOver could not step it.
        accessibilityRole="adjustable"
        aria-label={t('audio.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(totalSeconds)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={t('audio.positionValue', { elapsed, total })}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepPosition}
      >
        <View aria-hidden>
          <Slider
            value={seconds}
            maximumValue={totalSeconds}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            onValueChange={setDraggedSeconds}
            onSlidingComplete={value => {
              setDraggedSeconds(null);
              onSeek(value);
            }}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.times}>
        <AppText variant="detail" color="textSecondary">
          {elapsed}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {total}
        </AppText>
      </View>
    </>
  );
};

/** An audio player. Give it `key={audioKey}`, so that a new clip starts at 0:00. */
const AudioClip = ({ audioKey, audioSeconds, title }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { AudioPlayer } = useDevice();
  const clip = useAudioClip(audioKey);
  const isActive = ['playing', 'downloading'].includes(clip.status);
  return (
    <View style={styles.row}>
      {clip.playerProps && <AudioPlayer {...clip.playerProps} />}
      <Touchable
        aria-label={t(isActive ? 'audio.pause' : 'audio.play')}
        onPress={isActive ? clip.pause : clip.play}
        style={styles.playButton}
      >
        {clip.status === 'downloading' ? (
          <ActivityIndicator aria-hidden color={colors.onAction} />
        ) : (
          <Icon name={isActive ? 'pause' : 'play'} size={26} color="onAction" />
        )}
      </Touchable>
      <View style={styles.details}>
        <AppText variant="label">{title || t('audio.defaultTitle')}</AppText>
        {STATUSES_WITH_MESSAGE.includes(clip.status) ? (
          <AppText aria-live="polite" variant="value" color="textSecondary">
            {t(`audio.${clip.status}`)}
          </AppText>
        ) : (
          <ScrubBar
            elapsedSeconds={clip.elapsedSeconds}
            totalSeconds={audioSeconds ?? clip.loadedSeconds ?? 0}
            onSeek={clip.seekTo}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  playButton: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  details: { flex: 1 },
  slider: { height: TOUCH_TARGET, marginVertical: -6 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));

export default AudioClip;
