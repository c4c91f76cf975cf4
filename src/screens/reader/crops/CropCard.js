import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AfterLaunch from '../../../components/AfterLaunch';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import MediaImage from '../../../components/MediaImage';
import Touchable from '../../../components/Touchable';
import { useIsPreview } from '../../../hooks/useCatalog';
import { createStylesHook } from '../../../theme';
import CropDownloadButton from './CropDownloadButton';

const CropCard = ({ crop, width, isLastUsed, onPress }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const isPreview = useIsPreview();
  const pestCount = t('crops.pestCount', { count: crop.pestCount });
  const label = [crop.name, pestCount, isLastUsed && t('crops.lastUsed')];
  return (
    <Card style={[styles.card, isLastUsed && styles.lastUsed, { width }]}>
      <Touchable
        testID="crop-card"
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.button}
      >
        <MediaImage
          mediaKey={crop.imageKey}
          kind="crop"
          cropName={crop.name}
          style={styles.image}
        >
          {isLastUsed && (
            <Badge label={t('crops.lastUsed')} style={styles.badge} />
          )}
        </MediaImage>
        <View style={styles.text}>
          <AppText variant="item">{crop.name}</AppText>
          <AppText variant="detail" color="textSecondary" style={styles.count}>
            {pestCount}
          </AppText>
        </View>
      </Touchable>
      {!isPreview && (
        <AfterLaunch>
          <CropDownloadButton crop={crop} style={styles.download} />
        </AfterLaunch>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(colors => ({
  card: { padding: 0 },
  lastUsed: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  button: { flexGrow: 1, padding: 8 },
  image: { aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: 6, left: 6 },
  text: { paddingTop: 8, paddingBottom: 3, paddingHorizontal: 5 },
  count: { marginTop: 4, marginRight: 28 },
  download: { position: 'absolute', right: 0, bottom: 0 },
}));

export default CropCard;
