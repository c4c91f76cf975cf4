import { View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';

/** A sheet of `actions`, each `{ label, icon, tone, onPress }`. */
const ActionSheet = ({ title, actions, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <View>
      {actions.map(({ label, icon, tone, onPress }) => (
        <ListRow
          key={label}
          title={label}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default ActionSheet;
