import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImageFile } from '../hooks/useMediaFile';
import { useServices } from '../hooks/useServices';
import { RADII, createStylesHook } from '../theme';
import AppText from './AppText';
import CropIllustration from './CropIllustration';
import Deferred from './Deferred';
import KindIllustration from './KindIllustration';

/**
 * The image `mediaKey` from the cache, or an illustration of `kind` ("crop",
 * "insect" or "disease") while it is missing. `cropName` picks the fruit, and
 * `style` gives its dimensions.
 */
const MediaImage = ({
  mediaKey,
  size = 'thumbnail',
  kind,
  cropName,
  label,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device, mediaCache } = useServices();
  const { uri, isLoading } = useImageFile(mediaKey, size);
  const needsConnection = Boolean(mediaKey) && !uri && !isLoading;
  const illustration =
    kind === 'crop' ? (
      <CropIllustration cropName={cropName} />
    ) : (
      <KindIllustration kind={kind} />
    );
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <device.Image
          uri={uri}
          label={label}
          resizeMode="cover"
          // The system may have purged the file.
          onError={() => mediaCache.reconcile()}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Deferred>{illustration}</Deferred>
      )}
      {needsConnection && size === 'display' && (
        <AppText variant="detail" isCentered style={styles.message}>
          {t('image.needsConnection')}
        </AppText>
      )}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.image,
    backgroundColor: colors.tint,
  },
  message: { padding: 10 },
}));

export default MediaImage;
