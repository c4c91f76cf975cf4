import { useEffect, useState } from 'react';
import { MILLISECONDS_PER_MINUTE } from '../domain/sprayLog/sprayTimes';
import { useIsForeground } from './useIsForeground';

/** Returns the current time, renewed on each minute and on a return to the app. */
export const useNow = () => {
  const isForeground = useIsForeground();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let timer;
    const updateNow = () => {
      const time = Date.now();
      setNow(time);
      const delay = MILLISECONDS_PER_MINUTE - (time % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(updateNow, delay);
    };
    updateNow();
    return () => clearTimeout(timer);
  }, [isForeground]);

  return now;
};
