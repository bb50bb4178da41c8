import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadImage } from './imageCache';

const CachedImage = ({
  uri,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
  onError,
}) => {
  const [image, setImage] = useState(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    loadImage(uri).then(
      source => isCurrent && setImage({ uri, source }),
      () => {
        if (isCurrent) {
          setImage({ uri });
          reportError();
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const isLoading = image?.uri !== uri;
  return (
    <View style={[styles.frame, style]} dataSet={{ imageLoading: isLoading }}>
      {!isLoading && image.source && (
        <img
          src={image.source}
          alt={accessibilityLabel ?? ''}
          draggable={false}
          style={{ ...IMAGE_STYLE, objectFit: resizeMode }}
        />
      )}
    </View>
  );
};

const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' };

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

export default CachedImage;
