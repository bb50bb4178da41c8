import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Text } from '../common';
import StatusChip from './StatusChip';

/** The top row of an order's card. */
const OrderHeading = ({ title, caption, status }) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption">{caption}</Text>
    </View>
    <StatusChip status={status} style={styles.chip} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  chip: { alignSelf: 'center' },
});

export default OrderHeading;
