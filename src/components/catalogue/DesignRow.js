import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import {
  describeDesign,
  getDesignLabel,
} from '../../features/catalogue/describeDesign';
import { findMatchRanges } from '../../features/search/matchRanges';
import { Card, Text, Thumbnail, Touchable } from '../common';
import HighlightedText from './HighlightedText';

/**
 * A design as a card in a list, with the matches of `searchText` highlighted.
 * `right` lies outside the pressable area, so it may hold a button.
 */
const DesignRow = ({ design, searchText = '', onPress, right }) => {
  const caption = describeDesign(design);
  const ranges = findMatchRanges(design, searchText);
  return (
    <Card padding="none" style={styles.card}>
      <Touchable
        accessibilityLabel={getDesignLabel(design)}
        accessibilityHint={caption}
        onPress={() => onPress(design)}
        style={styles.main}
      >
        <Thumbnail url={design.thumbnailUrl} size={64} />
        <View style={styles.text}>
          <HighlightedText
            variant="overline"
            text={design.designNo}
            ranges={ranges.designNo}
          />
          <HighlightedText
            variant="bodyMedium"
            numberOfLines={2}
            text={design.name}
            ranges={ranges.name}
          />
          <Text variant="caption">{caption}</Text>
        </View>
      </Touchable>
      {right && <View style={styles.right}>{right}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  text: { flex: 1 },
  right: { alignItems: 'flex-end', paddingRight: 10 },
});

export default DesignRow;
