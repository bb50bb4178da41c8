import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { ORDER_STEPS } from '../../features/orders/orderSteps';

/** One segment per step, filled up to `status`. The status chip says the same in words. */
const OrderProgress = ({ status }) => (
  <View aria-hidden style={styles.row}>
    {ORDER_STEPS.map((step, index) => (
      <View
        key={step}
        style={[
          styles.segment,
          index <= ORDER_STEPS.indexOf(status) && styles.reached,
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.action },
});

export default OrderProgress;
