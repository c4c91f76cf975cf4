import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import {
  selectIsSyncing,
  selectSyncStatus,
  syncBundle,
} from '../../../store/bundle';

const NoContentState = () => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const isSyncing = useSelector(selectIsSyncing);
  if (isSyncing) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('crops.firstDownload.title')}
        message={t('crops.firstDownload.message')}
        isBusy
      />
    );
  }
  return (
    <EmptyState
      icon={status === 'offline' ? 'cloud-offline-outline' : 'leaf-outline'}
      title={t('crops.noContent.title')}
      message={t(`crops.noContent.${status}`)}
      actionLabel={t('common:actions.retry')}
      onAction={() => dispatch(syncBundle())}
    />
  );
};

export default NoContentState;
