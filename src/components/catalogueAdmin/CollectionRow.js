import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { formatCount } from '../../utils/format';
import { Card, IconButton, ListRow, Tag, Thumbnail } from '../common';

/**
 * A collection that opens with `onPress`. Without it the row has arrows, each
 * disabled when its `onMoveUp` or `onMoveDown` is missing.
 */
const CollectionRow = ({ collection, onPress, onMoveUp, onMoveDown }) => {
  const renderArrow = (icon, direction, onMove) => (
    <IconButton
      icon={icon}
      color={colors.action}
      accessibilityLabel={`Move ${collection.name} ${direction}`}
      disabled={!onMove}
      onPress={onMove}
    />
  );
  const arrows = (
    <View style={styles.arrows}>
      {renderArrow(ArrowUp, 'up', onMoveUp)}
      {renderArrow(ArrowDown, 'down', onMoveDown)}
    </View>
  );
  const inactiveTag = collection.active ? undefined : (
    <Tag label="Inactive" tone="neutral" />
  );

  return (
    <Card padding="horizontal">
      <ListRow
        left={<Thumbnail url={collection.coverThumbnailUrl} size={56} />}
        title={collection.name}
        subtitle={formatCount(collection.designCount, 'active design')}
        right={onPress ? inactiveTag : arrows}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', marginRight: -spacing.sm },
});

export default CollectionRow;
