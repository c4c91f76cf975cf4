import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { retryStorage, selectStorageStatus } from '../store/persistence';
import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** Replaces screens that edit `storageKey` while its stored value is unreadable. */
const StorageGate = ({ storageKey, title, children }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(state => selectStorageStatus(state, storageKey));
  if (status !== 'readFailed') {
    return children;
  }
  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('storage.readFailedTitle')}
          message={t('storage.readFailedMessage')}
          actionLabel={t('actions.retry')}
          onAction={() => dispatch(retryStorage(storageKey))}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default StorageGate;
