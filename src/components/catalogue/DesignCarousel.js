import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import DesignTile from './DesignTile';

// Leaves the edge of a third tile in view on every phone, as a cue to scroll.
const TILE_WIDTH = 150;

const renderTile = ({ item }) => (
  <DesignTile design={item} style={styles.tile} />
);

/** A row of design tiles that scrolls from edge to edge, across its parent's gutters. */
const DesignCarousel = ({ designs }) => (
  <FlatList
    horizontal
    data={designs}
    renderItem={renderTile}
    initialNumToRender={4}
    snapToInterval={TILE_WIDTH + spacing.md}
    decelerationRate="fast"
    showsHorizontalScrollIndicator={false}
    style={styles.list}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  tile: { width: TILE_WIDTH },
});

export default DesignCarousel;
