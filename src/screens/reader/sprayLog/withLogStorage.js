import StorageGate from '../../../components/StorageGate';
import { STORAGE_KEY } from '../../../store/sprayLog';
import { useSprayLogText } from './useSprayLogText';

/** Keeps `LogScreen` from showing or editing a log that could not be read. */
export const withLogStorage = LogScreen => {
  const GatedScreen = props => (
    <StorageGate storageKey={STORAGE_KEY} title={useSprayLogText()('title')}>
      <LogScreen {...props} />
    </StorageGate>
  );
  return GatedScreen;
};
