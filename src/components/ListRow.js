import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row with a title, for use inside a card or a sheet. With `onPress` it is a
 * button that ends in a chevron, unless `trailing` replaces that.
 */
const ListRow = ({
  icon,
  leading = icon && <IconTile icon={icon} />,
  title,
  subtitle,
  trailing,
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="item" style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && props.onPress ? (
        <Icon name="chevron-forward" size={18} />
      ) : (
        trailing
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1, gap: 1, paddingVertical: 4 },
  title: { fontWeight: '600' },
});

export default ListRow;
