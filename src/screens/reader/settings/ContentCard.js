import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SectionCard from '../../../components/SectionCard';
import { formatDate } from '../../../i18n/format';
import {
  selectIsSyncing,
  selectManifest,
  selectSyncStatus,
  syncBundle,
} from '../../../store/bundle';

const STATUS_TONES = {
  current: 'success',
  failed: 'warning',
  offline: 'warning',
};

const ContentCard = () => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const manifest = useSelector(selectManifest);
  const status = useSelector(selectSyncStatus);
  const isSyncing = useSelector(selectIsSyncing);
  return (
    <SectionCard
      icon="book-outline"
      title={t('settings.content.title')}
      accessory={
        manifest && <Badge label={t('settings.content.version', manifest)} />
      }
    >
      {manifest && (
        <AppText variant="value" color="textSecondary">
          {t('common:publishedOn', { date: formatDate(manifest.publishedAt) })}
        </AppText>
      )}
      <Notice
        tone={STATUS_TONES[status]}
        message={t(`settings.content.status.${status}`)}
      />
      <Button
        variant="secondary"
        isCompact
        icon="refresh"
        label={t('settings.content.check')}
        isBusy={isSyncing}
        onPress={() => dispatch(syncBundle())}
      />
    </SectionCard>
  );
};

export default ContentCard;
