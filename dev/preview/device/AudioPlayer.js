import { useEffect, useImperativeHandle, useRef } from 'react';

const AudioPlayer = ({
  ref,
  uri,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onError,
}) => {
  const elementRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seekTo: seconds => {
      elementRef.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    const element = elementRef.current;
    if (isPlaying) {
      // A failure also fires the error event.
      element.play().catch(() => {});
      return () => element.pause();
    }
  }, [isPlaying]);

  return (
    <audio
      ref={elementRef}
      src={uri}
      onLoadedMetadata={event => onLoad(event.target.duration)}
      onTimeUpdate={event => onProgress(event.target.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
};

export default AudioPlayer;
