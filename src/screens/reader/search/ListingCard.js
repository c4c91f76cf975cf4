import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import MediaImage from '../../../components/MediaImage';
import { GAP, RADII } from '../../../theme';

/** A card under a crop's picture and name, with an optional `accessory`. */
const ListingCard = ({ crop, accessory, children }) => (
  <Card testID="listing-card">
    <View style={styles.heading}>
      <MediaImage
        mediaKey={crop.imageKey}
        kind="crop"
        cropName={crop.name}
        style={styles.picture}
      />
      <AppText role="heading" variant="heading" style={styles.name}>
        {crop.name}
      </AppText>
      {accessory}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP,
  },
  picture: { width: 44, height: 44, borderRadius: RADII.control },
  name: { flexGrow: 1, flexShrink: 1 },
});

export default ListingCard;
