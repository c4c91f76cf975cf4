import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { AUDIO_SIZE } from '../domain/mediaFiles';
import { selectIsOnline } from '../store/network';
import { useIsForeground } from './useIsForeground';
import { useMediaUri } from './useMediaFile';
import { useServices } from './useServices';

/**
 * Plays the clip `audioKey`, downloading it on the first play, and pauses when
 * the screen is left. `status` is "paused", "downloading", "playing",
 * "needsConnection" or "failed". `playerProps` go to the device's AudioPlayer.
 */
export const useAudioClip = audioKey => {
  const { mediaCache } = useServices();
  const uri = useMediaUri(audioKey, AUDIO_SIZE);
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const playerRef = useRef(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [failure, setFailure] = useState(null);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [loadedSeconds, setLoadedSeconds] = useState(null);

  const pause = () => setIsPlayRequested(false);

  const failWith = status => {
    setFailure(status);
    pause();
  };

  useEffect(() => {
    if (!isFocused || !isForeground) {
      setIsPlayRequested(false);
    }
  }, [isFocused, isForeground]);

  const play = () => {
    setFailure(null);
    setIsPlayRequested(true);
    if (!uri) {
      mediaCache
        .fetchFile({ key: audioKey, size: AUDIO_SIZE })
        .catch(() => failWith('needsConnection'));
    }
  };

  const seekTo = seconds => {
    setElapsedSeconds(seconds);
    playerRef.current?.seekTo(seconds);
  };

  const getStatus = () => {
    if (isPlayRequested) {
      return uri ? 'playing' : 'downloading';
    }
    return !uri && !isOnline ? 'needsConnection' : failure ?? 'paused';
  };

  const playerProps = uri &&
    failure !== 'failed' && {
      ref: playerRef,
      uri,
      isPlaying: isPlayRequested,
      onLoad: seconds => {
        setLoadedSeconds(seconds);
        playerRef.current.seekTo(elapsedSeconds);
      },
      onProgress: setElapsedSeconds,
      onInterruption: pause,
      onEnd: () => {
        pause();
        seekTo(0);
      },
      onError: () => {
        failWith('failed');
        mediaCache.reconcile();
      },
    };

  return {
    status: getStatus(),
    elapsedSeconds,
    loadedSeconds,
    playerProps,
    pause,
    play,
    seekTo,
  };
};
