import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsSyncBannerVisible,
  syncBannerDismissed,
  syncBundle,
} from '../store/bundle';
import Notice from './Notice';

/** Says that an update failed and that the stored guide is still in use. */
const SyncBanner = ({ style }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  return useSelector(selectIsSyncBannerVisible) ? (
    <Notice
      tone="warning"
      message={t('crops.updateFailed')}
      actionLabel={t('common:actions.retry')}
      onAction={() => dispatch(syncBundle())}
      onDismiss={() => dispatch(syncBannerDismissed())}
      style={style}
    />
  ) : null;
};

export default SyncBanner;
