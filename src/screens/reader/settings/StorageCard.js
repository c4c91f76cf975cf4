import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import SectionCard from '../../../components/SectionCard';
import { useCatalog } from '../../../hooks/useCatalog';
import { useCropMedia } from '../../../hooks/useCropMedia';
import { useDialog } from '../../../hooks/useDialog';
import { formatByteCount } from '../../../i18n/format';
import { removeCropMedia } from '../../../store/media';

const CropStorageRow = ({ crop }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { cachedCount, fileCount, byteCount } = useCropMedia(crop.id);
  const removeLabel = t('settings.storage.remove', { crop: crop.name });

  const removeMedia = async () => {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: removeLabel,
      message: t('settings.storage.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeCropMedia(crop.id));
    }
  };

  if (cachedCount === 0) {
    return <ListRow title={crop.name} subtitle={t('settings.storage.none')} />;
  }
  return (
    <ListRow
      title={crop.name}
      subtitle={t('crops.download.progress', {
        cachedCount,
        fileCount,
        size: formatByteCount(byteCount),
      })}
      trailing={
        <IconButton
          icon="trash-outline"
          label={removeLabel}
          onPress={removeMedia}
        />
      }
    />
  );
};

const StorageCard = () => {
  const { t } = useTranslation('reader');
  const crops = useCatalog().getCrops();
  return crops.length === 0 ? null : (
    <SectionCard icon="images-outline" title={t('settings.storage.title')}>
      <AppText variant="value" color="textSecondary">
        {t('settings.storage.explanation')}
      </AppText>
      {crops.map(crop => (
        <CropStorageRow key={crop.id} crop={crop} />
      ))}
    </SectionCard>
  );
};

export default StorageCard;
