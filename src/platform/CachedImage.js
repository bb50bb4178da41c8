import FastImage from '@d11/react-native-fast-image';

const CachedImage = ({ uri, accessibilityLabel, ...imageProps }) => (
  <FastImage
    {...imageProps}
    source={{ uri }}
    accessible={Boolean(accessibilityLabel)}
    accessibilityRole="image"
    accessibilityLabel={accessibilityLabel}
  />
);

export default CachedImage;
