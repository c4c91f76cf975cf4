import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Touchable from '../../../components/Touchable';
import { GAP, RADII, TOUCH_TARGET } from '../../../theme';

const CropSwitcher = ({ crop, onPress }) => {
  const { t } = useTranslation('reader');
  return (
    <Touchable
      aria-label={t('main.switchCrop', { crop: crop.name })}
      onPress={onPress}
      style={styles.button}
    >
      <MediaImage
        mediaKey={crop.imageKey}
        kind="crop"
        cropName={crop.name}
        style={styles.image}
      />
      <AppText
        variant="title"
        numberOfLines={2}
        color="onPrimary"
        style={styles.name}
      >
        {crop.name}
      </AppText>
      <Icon name="swap-horizontal" color="onPrimaryMuted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
  image: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.control,
  },
  name: { flexShrink: 1, fontSize: 22 },
});

export default CropSwitcher;
