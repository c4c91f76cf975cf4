import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { syncBundle } from '../store/bundle';
import { refillOfflineCrops } from '../store/media';
import { connectionChanged, selectIsOnline } from '../store/network';
import { useIsForeground } from './useIsForeground';
import { useDevice } from './useServices';

/** Syncs at launch, on a return to the foreground and on a connection change. */
export const useAutomaticSync = () => {
  const dispatch = useDispatch();
  const { network } = useDevice();
  const isForeground = useIsForeground();
  const isOnline = useSelector(selectIsOnline);

  useEffect(
    () => network.subscribe(value => dispatch(connectionChanged(value))),
    [dispatch, network],
  );

  useEffect(() => {
    if (isForeground) {
      dispatch(syncBundle());
      dispatch(refillOfflineCrops());
    }
  }, [dispatch, isForeground, isOnline]);
};
