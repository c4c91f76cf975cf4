import { Image as WebImage } from 'react-native';

const Image = ({ uri, label, ...props }) => (
  <WebImage source={{ uri }} aria-label={label} {...props} />
);

export default Image;
