import Gem from 'lucide-react-native/icons/gem';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';
import { useImageFailure } from '../../hooks/useImageFailure';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';
import Icon from './Icon';

/**
 * The cached image at the server-relative `url`, or a gem when there is none or
 * it fails to load. With `size` it is a rounded square; otherwise `style` gives
 * its shape. It is decorative unless it has an `accessibilityLabel`.
 */
const Thumbnail = ({
  url,
  size,
  resizeMode = 'cover',
  accessibilityLabel,
  style,
}) => {
  const { CachedImage } = usePlatform();
  const uri = useMediaUrl()(url);
  const [hasFailed, reportFailure] = useImageFailure(uri);

  return (
    <View
      aria-hidden={!accessibilityLabel}
      style={[
        styles.frame,
        size && [styles.square, { width: size, height: size }],
        style,
      ]}
    >
      {uri && !hasFailed ? (
        <CachedImage
          key={uri}
          uri={uri}
          resizeMode={resizeMode}
          accessibilityLabel={accessibilityLabel}
          onError={reportFailure}
          style={styles.image}
        />
      ) : (
        <Icon
          icon={Gem}
          size={size ? size * 0.4 : 40}
          color={colors.goldOnBar}
          strokeWidth={1.2}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.imageBackdrop,
  },
  square: { borderRadius: radii.thumbnail },
  image: { position: 'absolute', width: '100%', height: '100%' },
});

export default Thumbnail;
