import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import Text from './Text';

/** Figures side by side. `stats` is an array of `{label, value, testID?}`. */
const StatRow = ({ stats, style }) => (
  <View style={[styles.row, style]}>
    {stats.map(({ label, value, testID }) => (
      <View key={label} accessible>
        <Text variant="caption">{label}</Text>
        <Text variant="bodyStrong" testID={testID}>
          {value}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});

export default StatRow;
