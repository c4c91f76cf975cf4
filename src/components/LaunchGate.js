import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectAreSmallValuesRead, selectIsPickerReady } from '../store/launch';
import LaunchScreen from './LaunchScreen';

/**
 * Shows `children` once the crop picker has its data. `readLargeValues` is
 * called after their first frame, or at once if they need those values.
 */
const LaunchGate = ({ readLargeValues, children }) => {
  const areSmallValuesRead = useSelector(selectAreSmallValuesRead);
  const isPickerReady = useSelector(selectIsPickerReady);

  useEffect(() => {
    if (isPickerReady) {
      const request = requestAnimationFrame(readLargeValues);
      return () => cancelAnimationFrame(request);
    }
    if (areSmallValuesRead) {
      readLargeValues();
    }
  }, [areSmallValuesRead, isPickerReady, readLargeValues]);

  return isPickerReady ? children : <LaunchScreen />;
};

export default LaunchGate;
