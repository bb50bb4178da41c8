import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { formatCount } from '../../utils/format';
import { Card, Text } from '../common';

const PHOTO_SIZE = 64;

const describeSearch = ({ matches, error }) => {
  if (error) {
    return 'Not searched yet';
  }
  if (!matches) {
    return 'Searching…';
  }
  return matches.length > 0
    ? formatCount(matches.length, 'similar design')
    : 'No similar designs';
};

/** The photo of a search from `usePhotoSearch`, with the search's progress. */
const PhotoSummary = ({ search }) => (
  <Card style={styles.card}>
    <Image
      aria-hidden
      source={{ uri: search.photo.uri }}
      style={styles.photo}
    />
    <View aria-live="polite" style={styles.text}>
      <Text variant="overline">Your photo</Text>
      <Text variant="bodyStrong">{describeSearch(search)}</Text>
      {search.matches?.length > 1 && (
        <Text variant="caption">Closest first</Text>
      )}
    </View>
    {!search.matches && !search.error && (
      <ActivityIndicator aria-hidden color={colors.action} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.imageBackdrop,
  },
  text: { flex: 1, gap: 2 },
});

export default PhotoSummary;
