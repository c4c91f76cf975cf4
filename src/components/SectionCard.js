import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** A card under an icon and a title, with an optional `accessory` beside them. */
const SectionCard = ({ icon, title, accessory, children, ...props }) => (
  <Card {...props}>
    <View style={styles.heading}>
      <IconTile icon={icon} />
      <AppText role="heading" variant="item" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1 },
});

export default SectionCard;
