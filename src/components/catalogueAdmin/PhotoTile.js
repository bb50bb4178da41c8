import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Icon, Tag, Text, Thumbnail, Touchable } from '../common';

/** A photo of `usePhotoUploads`, under its progress or its failure. */
const PhotoTile = ({ photo, name, tagLabel, onPress, style }) => {
  const isUploading = photo.progress !== undefined;
  const percentage = `${Math.round(photo.progress * 100)}%`;
  const labelParts = [
    name,
    isUploading && `uploading, ${percentage}`,
    photo.error && 'not uploaded',
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Opens the options for this photo"
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {photo.file ? (
        <Image source={{ uri: photo.file.uri }} style={styles.image} />
      ) : (
        <Thumbnail url={photo.url} style={styles.image} />
      )}
      {isUploading && (
        <View style={[styles.overlay, styles.uploading]}>
          <Text variant="badge" color={colors.white}>
            {percentage}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: percentage }]} />
          </View>
        </View>
      )}
      {photo.error && (
        <View style={[styles.overlay, styles.failed]}>
          <Icon icon={CircleAlert} size={22} color={colors.errorText} />
        </View>
      )}
      {tagLabel && !isUploading && <Tag label={tagLabel} style={styles.tag} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.imageBackdrop,
  },
  image: { ...StyleSheet.absoluteFill },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    opacity: 0.8,
  },
  uploading: { backgroundColor: colors.barDark },
  failed: { backgroundColor: colors.errorFill },
  track: {
    overflow: 'hidden',
    width: '64%',
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.barRaised,
  },
  bar: { height: '100%', backgroundColor: colors.goldOnBar },
  tag: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
});

export default PhotoTile;
