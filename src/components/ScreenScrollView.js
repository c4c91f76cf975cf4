import { ScrollView } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';

const ScreenScrollView = ({ contentContainerStyle, ...props }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...props}
    contentContainerStyle={[useContentStyle(), contentContainerStyle]}
  />
);

export default ScreenScrollView;
