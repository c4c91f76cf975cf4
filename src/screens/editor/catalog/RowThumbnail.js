import { StyleSheet } from 'react-native';
import MediaImage from '../../../components/MediaImage';
import { RADII } from '../../../theme';

const RowThumbnail = props => <MediaImage {...props} style={styles.image} />;

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: RADII.control },
});

export default RowThumbnail;
