import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';

/** Marks page `index` of `count`. */
const PageDots = ({ count, index, style }) => (
  <View aria-hidden style={[styles.row, style]}>
    {times(count, dotIndex => (
      <View
        key={dotIndex}
        style={[styles.dot, dotIndex === index && styles.currentDot]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.textOnBarSecondary,
  },
  currentDot: { width: 16, backgroundColor: colors.action },
});

export default PageDots;
