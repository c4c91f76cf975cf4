import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video from 'react-native-video';

/**
 * Plays the local file at `uri` and draws nothing. `onInterruption` reports a
 * call, another app's audio or unplugged headphones. Times are in seconds.
 */
const AudioPlayer = ({
  ref,
  uri,
  isPlaying,
  onLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
}) => {
  const videoRef = useRef(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => ({
    seekTo: seconds => videoRef.current.seek(seconds),
  }));

  // iOS sends no interruption event: the system pauses the player instead.
  // Android reports buffering in the same way, and has its own events.
  const detectSystemPause = state => {
    const isPausedBySystem = isPlaying && !state.isPlaying && !state.isSeeking;
    if (Platform.OS === 'ios' && isPausedBySystem) {
      onInterruption();
    }
  };

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      ignoreSilentSwitch="ignore"
      focusable={false}
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) =>
        hasAudioFocus || onInterruption()
      }
      onPlaybackStateChanged={detectSystemPause}
      onEnd={onEnd}
      onError={onError}
      style={styles.player}
    />
  );
};

const styles = StyleSheet.create({
  // An absolute view takes no gap in its parent's row.
  player: { position: 'absolute', width: 0, height: 0 },
});

export default AudioPlayer;
