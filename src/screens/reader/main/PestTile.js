import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import { useCatalog } from '../../../hooks/useCatalog';
import { RADII, createStylesHook } from '../../../theme';

const PestTile = ({ pest, width, isSelected, onPress }) => {
  const styles = useStyles();
  const catalog = useCatalog();
  return (
    <Card
      role="radio"
      aria-label={pest.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, { width }]}
    >
      <MediaImage
        mediaKey={catalog.getPestThumbnailKey(pest)}
        kind={pest.kind}
        style={styles.image}
      >
        {isSelected && (
          <View style={styles.checkmark}>
            <Icon name="checkmark" size={18} color="onAction" />
          </View>
        )}
      </MediaImage>
      <AppText variant="label" style={styles.name}>
        {pest.name}
      </AppText>
    </Card>
  );
};

const useStyles = createStylesHook(colors => ({
  tile: { padding: 7, gap: 8 },
  selected: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.accent}`,
  },
  image: { aspectRatio: 4 / 3 },
  checkmark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.action,
  },
  name: { paddingHorizontal: 5, paddingBottom: 5 },
}));

export default PestTile;
