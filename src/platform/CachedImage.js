import FastImage from '@d11/react-native-fast-image';
import React from 'react';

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
