import isDeepEqual from 'fast-deep-equal';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { formBackedUp, formBackupRemoved } from '../store/formBackups';
import { flushStorage } from '../store/persistence';
import { useIsForeground } from './useIsForeground';

const BACKUP_INTERVAL_MS = 500;

/**
 * Stores `createBackup()` at most every `BACKUP_INTERVAL_MS` while `subscribe`
 * reports input, and at once in the background, where timers stop and the system
 * can kill the app. Returns a function that stores the last input and ends this.
 */
export const useFormBackup = (subscribe, createBackup) => {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();
  const timer = useRef(null);
  const isStopped = useRef(false);

  const storeBackup = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = null;
    if (!isStopped.current) {
      const backup = createBackup();
      dispatch(
        isDeepEqual(backup.inputs, backup.initialInputs)
          ? formBackupRemoved(backup.id)
          : formBackedUp(backup),
      );
    }
  }, [createBackup, dispatch]);

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        timer.current ??= setTimeout(storeBackup, BACKUP_INTERVAL_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer.current);
      timer.current = null;
    };
  }, [storeBackup, subscribe]);

  useEffect(() => {
    if (!isForeground) {
      storeBackup();
      dispatch(flushStorage('formBackups'));
    }
  }, [dispatch, isForeground, storeBackup]);

  return () => {
    storeBackup();
    isStopped.current = true;
  };
};
