import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { MODAL_ORIENTATIONS } from '../../../components/Overlay';
import { useImageFile } from '../../../hooks/useMediaFile';
import { useDevice } from '../../../hooks/useServices';
import { GAP, GUTTER, PHOTO_COLORS, RADII } from '../../../theme';

const MIN_SCALE = 1;
const MAX_SCALE = 4;
const DOUBLE_TAP_INTERVAL_MS = 300;

const ViewerImage = ({ image, style }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { uri, isLoading } = useImageFile(image.key, 'display');
  return (
    <View testID="viewer-image" style={[styles.imageFrame, style]}>
      {uri && (
        <device.Image
          uri={uri}
          label={image.caption}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('loading')}
          size="large"
          color={PHOTO_COLORS.text}
        />
      )}
      {!uri && !isLoading && (
        <AppText color="onPrimary">{t('image.needsConnection')}</AppText>
      )}
    </View>
  );
};

const ZoomableImages = ({ images, index, onIndexChange, size }) => (
  <ImageViewer
    // Each image fills the viewer, so the library need not fetch it to measure it.
    imageUrls={images.map(image => ({ url: '', ...size, props: { image } }))}
    index={index}
    onChange={onIndexChange}
    renderImage={({ image, style }) => (
      <ViewerImage image={image} style={style} />
    )}
    renderIndicator={() => null}
    minScale={MIN_SCALE}
    maxScale={MAX_SCALE}
    doubleClickInterval={DOUBLE_TAP_INTERVAL_MS}
    saveToLocalByLongPress={false}
    backgroundColor={PHOTO_COLORS.backdrop}
  />
);

const ViewerButton = props => (
  <IconButton color="onPrimary" style={styles.button} {...props} />
);

/** The full-screen viewer: pinch to zoom, double-tap to reset, swipe for the next. */
const GalleryViewer = ({ images, index, onIndexChange, onClose }) => {
  const { t } = useTranslation('reader');
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(null);
  const { caption, credit } = images[index];
  const position = t('pest.photoPosition', {
    position: index + 1,
    count: images.length,
  });

  const measureViewer = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  const barStyle = {
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };

  return (
    <Modal
      // An opaque modal takes the app's views off screen on iOS, which stops their
      // safe area insets from following a rotation.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={position}
      onRequestClose={onClose}
    >
      <View
        onLayout={measureViewer}
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        {size && (
          <ZoomableImages
            // The library measures once, so a rotation or an update needs a new one.
            key={`${size.width}:${size.height}:${images.length}`}
            images={images}
            index={index}
            onIndexChange={onIndexChange}
            size={size}
          />
        )}
        <View
          style={[
            styles.bar,
            styles.top,
            barStyle,
            { paddingTop: insets.top + GAP },
          ]}
        >
          <AppText variant="item" color="onPrimary" style={styles.position}>
            {position}
          </AppText>
          <ViewerButton
            icon="close"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
        <View
          style={[
            styles.bar,
            styles.bottom,
            barStyle,
            { paddingBottom: insets.bottom + GAP },
          ]}
        >
          <ViewerButton
            icon="chevron-back"
            label={t('pest.previousPhoto')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <ScrollView style={[styles.text, styles.caption]}>
            <AppText variant="value" color="onPrimary" isCentered>
              {caption}
            </AppText>
            <AppText variant="detail" color="onPrimaryMuted" isCentered>
              {credit}
            </AppText>
          </ScrollView>
          <ViewerButton
            icon="chevron-forward"
            label={t('pest.nextPhoto')}
            disabled={index === images.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: PHOTO_COLORS.backdrop },
  imageFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    // A gesture ends when its target unmounts, as the spinner does when the image loads.
    pointerEvents: 'box-only',
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
  },
  top: { top: 0, justifyContent: 'space-between', pointerEvents: 'box-none' },
  position: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
    backgroundColor: PHOTO_COLORS.overlay,
  },
  bottom: { bottom: 0, backgroundColor: PHOTO_COLORS.overlay },
  text: { flex: 1 },
  caption: { maxHeight: 220 },
  button: { backgroundColor: PHOTO_COLORS.control },
});

export default GalleryViewer;
