import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import MediaImage from '../../../components/MediaImage';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import WrapRow from '../../../components/WrapRow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

const GalleryImageSheet = ({
  image,
  index,
  imageCount,
  kind,
  isThumbnail,
  onChange,
  onChooseThumbnail,
  onMove,
  onRemove,
  onClose,
}) => {
  const { t } = useTranslation('editor');
  const isShort = useIsShortWindow();
  return (
    <Sheet
      title={t('media.imageTitle', { number: index + 1, total: imageCount })}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <MediaImage
        mediaKey={image.key}
        size="display"
        kind={kind}
        label={image.caption}
        style={[styles.image, isShort && styles.shortImage]}
      />
      <WrapRow>
        <Chip
          role="radio"
          icon={isThumbnail ? 'star' : 'star-outline'}
          label={t('fields.thumbKey')}
          isSelected={isThumbnail}
          onPress={onChooseThumbnail}
        />
        <View style={styles.tools}>
          <IconButton
            variant="tinted"
            icon="arrow-back"
            label={t('media.moveEarlier')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            variant="tinted"
            icon="arrow-forward"
            label={t('media.moveLater')}
            disabled={index === imageCount - 1}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            variant="tinted"
            icon="trash-outline"
            color="danger"
            label={t('media.removeImage')}
            onPress={onRemove}
          />
        </View>
      </WrapRow>
      <TextField
        label={t('fields.caption')}
        multiline
        inputStyle={styles.caption}
        value={image.caption}
        onChangeText={caption => onChange({ caption })}
      />
      <TextField
        label={t('fields.credit')}
        hint={t('media.creditHint')}
        value={image.credit}
        onChangeText={credit => onChange({ credit })}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  image: { height: 190, aspectRatio: 4 / 3, alignSelf: 'center' },
  shortImage: { height: 96 },
  caption: { minHeight: 72 },
  tools: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 6,
  },
});

export default GalleryImageSheet;
