import { StyleSheet, View } from 'react-native';
import { RADII, useColors } from '../theme';
import Icon from './Icon';
import { TONES } from './tones';

const IconTile = ({ icon, tone = 'info', size = 36, isRound }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: isRound ? RADII.pill : RADII.control,
        backgroundColor: useColors()[TONES[tone].tint],
      },
    ]}
  >
    <Icon
      name={icon ?? TONES[tone].icon}
      size={Math.round(size * 0.53)}
      color={tone === 'info' ? 'accent' : TONES[tone].color}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
