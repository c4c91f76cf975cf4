import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useCropMedia } from '../../../hooks/useCropMedia';
import { TOUCH_TARGET, useColors } from '../../../theme';
import CropDownloadSheet from './CropDownloadSheet';

const RING_SIZE = 26;
const RING_RADIUS = 10.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const ICONS = {
  available: { name: 'cloud-download-outline' },
  paused: { name: 'pause-circle-outline' },
  failed: { name: 'alert-circle', color: 'warning' },
  complete: { name: 'checkmark-circle' },
};

const ProgressRing = ({ fraction }) => {
  const colors = useColors();
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: 4 };
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} fill="none" style={styles.ring}>
      <Circle {...ring} stroke={colors.divider} />
      <Circle
        {...ring}
        stroke={colors.accent}
        strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
      />
    </Svg>
  );
};

/** Shows whether a crop's media is on the device, and opens its download sheet. */
const CropDownloadButton = ({ crop, style }) => {
  const { t } = useTranslation('reader');
  const media = useCropMedia(crop.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (media.status === 'none') {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t(`crops.download.label.${media.status}`, {
          crop: crop.name,
        })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, style]}
      >
        {media.status === 'running' ? (
          <ProgressRing fraction={media.cachedCount / media.fileCount} />
        ) : (
          <Icon {...ICONS[media.status]} size={25} />
        )}
      </Touchable>
      {isSheetOpen && (
        <CropDownloadSheet
          crop={crop}
          media={media}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});

export default CropDownloadButton;
