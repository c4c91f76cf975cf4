import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { subscribeToUpdates } from '../services/updateSocket';
import { syncBundle } from '../store/bundle';
import { selectIsOnline } from '../store/network';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Syncs after each publish, while the app is online and in the foreground. */
export const useLiveUpdates = () => {
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (isForeground && isOnline) {
      return subscribeToUpdates(apiUrl, () => dispatch(syncBundle()));
    }
  }, [apiUrl, dispatch, isForeground, isOnline]);
};
