import FastImage from 'react-native-fast-image';

/** Shows the local file at `uri`. Without a `label` it is decorative. */
const Image = ({ uri, label, ...props }) => (
  <FastImage
    source={{ uri }}
    // An editor's draft photo is full size even in a thumbnail, but a zoomable
    // ("contain") image needs all its pixels.
    downsample={props.resizeMode === 'cover'}
    accessible={Boolean(label)}
    accessibilityRole="image"
    accessibilityLabel={label ?? undefined}
    accessibilityIgnoresInvertColors
    {...props}
  />
);

export default Image;
