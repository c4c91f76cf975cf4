import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Field from '../../../components/Field';
import MediaImage from '../../../components/MediaImage';
import SectionCard from '../../../components/SectionCard';
import Touchable from '../../../components/Touchable';
import { isGalleryFull } from '../../../domain/editing/gallery';
import { moveItem } from '../../../domain/editing/reorder';
import { MAX_GALLERY_IMAGES } from '../../../domain/validation/limits';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import AddImageTile from './AddImageTile';
import GalleryImageSheet from './GalleryImageSheet';
import { useMediaPicker } from './useMediaPicker';

const createImage = ({ key }) => ({
  id: nanoid(),
  key,
  caption: '',
  credit: '',
});

const GalleryTile = ({ image, number, kind, isThumbnail, onPress }) => {
  const { t } = useTranslation('editor');
  const label = [
    t('media.editImage', { number }),
    image.caption,
    isThumbnail && t('fields.thumbKey'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <MediaImage mediaKey={image.key} kind={kind} style={styles.square}>
        <Badge
          icon={isThumbnail ? 'star' : null}
          label={number}
          style={styles.badge}
        />
      </MediaImage>
    </Touchable>
  );
};

const GallerySection = ({ control, kind, ...cardProps }) => {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control, name: 'images' });
  const { field: thumbField } = useController({ control, name: 'thumbKey' });
  const { pickMedia, isBusy, error } = useMediaPicker('image');
  const [openImageId, setOpenImageId] = useState(null);
  const cellStyle = [styles.cell, useIsLargeText() && styles.wideCell];
  const images = field.value;
  const openIndex = images.findIndex(image => image.id === openImageId);
  const thumbnailKey = thumbField.value ?? images[0]?.key;
  const isFull = isGalleryFull(images);

  const addImages = async () => {
    const files = await pickMedia(MAX_GALLERY_IMAGES - images.length);
    field.onChange([...images, ...files.map(createImage)]);
  };

  const removeOpenImage = () => {
    const remainingImages = images.filter(image => image.id !== openImageId);
    if (images[openIndex].key === thumbField.value) {
      thumbField.onChange(null);
    }
    field.onChange(remainingImages);
  };

  const getHint = () => {
    if (isFull) {
      return t('validation.tooManyImages', { max: MAX_GALLERY_IMAGES });
    }
    return t(
      images.length > 0 ? 'media.galleryHint' : 'media.emptyGalleryHint',
    );
  };

  return (
    <SectionCard
      icon="images-outline"
      title={t('fields.images')}
      accessory={
        <Badge
          label={t('media.imageCount', {
            number: images.length,
            max: MAX_GALLERY_IMAGES,
          })}
        />
      }
      {...cardProps}
    >
      <Field hint={getHint()} error={error ?? fieldState.error?.message}>
        <View style={styles.grid}>
          {images.map((image, index) => (
            <View key={image.id} style={cellStyle}>
              <GalleryTile
                image={image}
                number={index + 1}
                kind={kind}
                isThumbnail={image.key === thumbnailKey}
                onPress={isBusy ? undefined : () => setOpenImageId(image.id)}
              />
            </View>
          ))}
          <View style={[cellStyle, styles.addCell]}>
            <AddImageTile
              isBusy={isBusy}
              disabled={isFull}
              onPress={addImages}
              style={styles.addTile}
            />
          </View>
        </View>
      </Field>
      {openIndex !== -1 && (
        <GalleryImageSheet
          image={images[openIndex]}
          index={openIndex}
          imageCount={images.length}
          kind={kind}
          isThumbnail={images[openIndex].key === thumbnailKey}
          onChange={values =>
            field.onChange(
              images.map(image =>
                image.id === openImageId ? { ...image, ...values } : image,
              ),
            )
          }
          onChooseThumbnail={() => thumbField.onChange(images[openIndex].key)}
          onMove={toIndex =>
            field.onChange(moveItem(images, openIndex, toIndex))
          }
          onRemove={removeOpenImage}
          onClose={() => setOpenImageId(null)}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4, marginBottom: 0 },
  cell: { width: '33.33%', maxWidth: 170, padding: 4 },
  wideCell: { width: '50%' },
  square: { aspectRatio: 1 },
  addCell: { flexGrow: 1, maxWidth: '100%' },
  addTile: { flexGrow: 1, minHeight: 72 },
  badge: { position: 'absolute', top: 6, left: 6 },
});

export default GallerySection;
