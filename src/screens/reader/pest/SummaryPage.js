import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import AudioClip from '../../../components/AudioClip';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import ScreenScrollView from '../../../components/ScreenScrollView';
import Touchable from '../../../components/Touchable';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { PHOTO_COLORS, RADII } from '../../../theme';
import Paragraphs from './Paragraphs';
import SprayLinks from './SprayLinks';

const LeadImage = ({ pest, images, onOpenImage }) => {
  const { t } = useTranslation('reader');
  const mediaKey = useCatalog().getPestThumbnailKey(pest);
  const isShort = useIsShortWindow();
  const imageProps = {
    mediaKey,
    kind: pest.kind,
    size: 'display',
    style: [styles.image, mediaKey ? styles.photo : styles.illustration],
  };
  if (images.length === 0) {
    return <MediaImage {...imageProps} />;
  }
  const index = Math.max(
    0,
    images.findIndex(image => image.key === mediaKey),
  );
  const photoCount = t('pest.photoCount', { count: images.length });
  return (
    <Touchable
      aria-label={photoCount}
      onPress={() => onOpenImage(index)}
      style={isShort && styles.narrow}
    >
      <MediaImage {...imageProps}>
        <View style={styles.photoCount}>
          <Icon name="images-outline" size={16} color="onPrimary" />
          <AppText variant="badge" color="onPrimary">
            {photoCount}
          </AppText>
        </View>
      </MediaImage>
      {images[index].credit ? (
        <AppText variant="detail" color="textSecondary" style={styles.credit}>
          {images[index].credit}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const SummaryPage = ({ pest, content, images, onOpenImage }) => {
  const { t } = useTranslation('reader');
  return (
    <ScreenScrollView>
      <LeadImage pest={pest} images={images} onOpenImage={onOpenImage} />
      {content.audioKey ? (
        <Card>
          <AudioClip
            key={content.audioKey}
            audioKey={content.audioKey}
            audioSeconds={content.audioSeconds}
            title={content.expertRole}
          />
        </Card>
      ) : null}
      <Card>
        <AppText role="heading" variant="heading">
          {t('pest.overview')}
        </AppText>
        <Paragraphs text={content.overview || t('pest.noOverview')} />
      </Card>
      <SprayLinks pestId={pest.id} />
      {!content.audioKey && (
        <View style={styles.noAudio}>
          <Icon name="volume-mute-outline" size={18} />
          <AppText
            variant="detail"
            color="textSecondary"
            style={styles.noAudioText}
          >
            {t('pest.noAudio')}
          </AppText>
        </View>
      )}
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  image: { borderRadius: RADII.card },
  photo: { aspectRatio: 3 / 2 },
  illustration: { height: 150 },
  narrow: { width: 320, alignSelf: 'center' },
  photoCount: {
    position: 'absolute',
    top: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.overlay,
  },
  credit: { paddingTop: 4, paddingHorizontal: 6, textAlign: 'right' },
  noAudio: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  noAudioText: { flexShrink: 1 },
});

export default SummaryPage;
