import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import MediaImage from '../../../components/MediaImage';
import { useGridLayout } from '../../../hooks/useGridLayout';

const MIN_IMAGE_COUNT_FOR_GRID = 3;

const GalleryPage = ({ pest, images, isActive, onOpenImage }) => {
  const { t } = useTranslation('reader');
  const isGrid = images.length >= MIN_IMAGE_COUNT_FOR_GRID;
  const { tileWidth, listProps } = useGridLayout({ hasLargeTiles: !isGrid });

  const renderImage = ({ item: image, index }) => (
    <Card
      aria-label={[
        t('pest.photoPosition', { position: index + 1, count: images.length }),
        image.caption,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenImage(index)}
      style={[styles.card, { width: tileWidth }]}
    >
      <MediaImage
        mediaKey={image.key}
        kind={pest.kind}
        // The large file is not fetched before the page is viewed.
        size={isActive && !isGrid ? 'display' : 'thumbnail'}
        style={styles.image}
      />
      {image.caption || image.credit ? (
        <View style={styles.text}>
          {image.caption ? (
            <AppText variant="value">{image.caption}</AppText>
          ) : null}
          {image.credit ? (
            <AppText variant="detail" color="textSecondary">
              {image.credit}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </Card>
  );

  return (
    <FlatList
      key={listProps.numColumns}
      {...listProps}
      data={images}
      renderItem={renderImage}
      ListEmptyComponent={
        <EmptyState
          icon="images-outline"
          title={t('pest.noPhotos.title')}
          message={t('pest.noPhotos.message')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  card: { padding: 7, gap: 8 },
  image: { aspectRatio: 4 / 3 },
  text: { gap: 2, paddingHorizontal: 5, paddingBottom: 5 },
});

export default GalleryPage;
