import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { formatCount } from '../../utils/format';
import { Card, Text, Thumbnail } from '../common';

export const COVER_ASPECT_RATIO = 1.6;

/** A collection's cover, name and design count. */
const CollectionTile = ({ collection, onPress }) => {
  const countText = formatCount(collection.designCount, 'design');
  return (
    <Card
      padding="none"
      accessibilityLabel={`${collection.name}, ${countText}`}
      onPress={onPress}
      style={styles.fill}
    >
      <Thumbnail url={collection.coverThumbnailUrl} style={styles.cover} />
      <View style={styles.text}>
        <Text variant="smallMedium" numberOfLines={2}>
          {collection.name}
        </Text>
        <Text variant="caption">{countText}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  text: { gap: 1, paddingVertical: 10, paddingHorizontal: spacing.md },
});

export default CollectionTile;
