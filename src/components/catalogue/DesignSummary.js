import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { formatWeight } from '../../utils/format';
import { Text, Thumbnail } from '../common';

/** A design's thumbnail, number, purity, name and net weight. `right` ends the row. */
const DesignSummary = ({ design, right }) => (
  <View style={styles.row}>
    <Thumbnail url={design.thumbnailUrl} size={60} />
    <View style={styles.text}>
      <Text variant="overline">{`${design.designNo} · ${design.purity}`}</Text>
      <Text variant="bodyMedium" numberOfLines={2}>
        {design.name}
      </Text>
      <Text variant="caption">{`${formatWeight(design.netWeight)} net each`}</Text>
    </View>
    {right}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

export default DesignSummary;
