import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncBundle } from '../store/bundle';
import { useColors } from '../theme';

/** Pull-to-refresh that checks for an update. Android passes it the list as a child. */
const SyncRefreshControl = props => {
  const dispatch = useDispatch();
  const { accent } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshBundle = async () => {
    setIsRefreshing(true);
    await dispatch(syncBundle());
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshBundle}
      tintColor={accent}
      colors={[accent]}
    />
  );
};

export default SyncRefreshControl;
