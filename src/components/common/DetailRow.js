import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import Text from './Text';

/** A `label` on the left and its `value`, which may wrap, on the right. */
const DetailRow = ({ label, value }) => (
  <View accessible style={styles.row}>
    <Text variant="small" color={colors.textSecondary} style={styles.label}>
      {label}
    </Text>
    <Text variant="smallMedium" align="right" style={styles.value}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 5 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});

export default DetailRow;
