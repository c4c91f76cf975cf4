import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import Sheet from '../../../components/Sheet';
import { formatByteCount } from '../../../i18n/format';
import { cancelCropDownload, downloadCropMedia } from '../../../store/media';
import { selectIsOnline } from '../../../store/network';

/** `media` is the crop's result from `useCropMedia`. */
const CropDownloadSheet = ({ crop, media, onClose }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { status, cachedCount, fileCount, byteCount } = media;
  const progressText = t('crops.download.progress', {
    cachedCount,
    fileCount,
    size: formatByteCount(byteCount),
  });

  const renderButton = () => {
    if (status === 'complete') {
      return <Button label={t('common:actions.done')} onPress={onClose} />;
    }
    if (status === 'running') {
      return (
        <Button
          variant="secondary"
          label={t('crops.download.cancel')}
          onPress={() => dispatch(cancelCropDownload(crop.id))}
        />
      );
    }
    return (
      <Button
        icon="cloud-download-outline"
        label={t(
          status === 'available'
            ? 'crops.download.start'
            : 'crops.download.resume',
        )}
        onPress={() => dispatch(downloadCropMedia(crop.id))}
      />
    );
  };

  return (
    <Sheet
      title={crop.name}
      subtitle={t('crops.download.subtitle')}
      onClose={onClose}
      footer={renderButton()}
    >
      {status === 'complete' ? (
        <Notice tone="success" message={t('crops.download.complete')} />
      ) : (
        <AppText color="textSecondary">
          {t('crops.download.explanation')}
        </AppText>
      )}
      {status === 'failed' && (
        <Notice
          tone="warning"
          message={t(
            isOnline ? 'crops.download.failed' : 'crops.download.offline',
          )}
        />
      )}
      <ProgressBar fraction={cachedCount / fileCount} label={progressText} />
      <AppText variant="detail" color="textSecondary">
        {progressText}
      </AppText>
    </Sheet>
  );
};

export default CropDownloadSheet;
