import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { Text } from '../common';
import WeightStats from './WeightStats';

/** The pieces, weights and estimated amount of a cart or an order. */
const TotalsSummary = ({ totals }) => {
  const formatAmount = useAmountFormatter(totals.currency);
  // Above a keyboard, a small phone has no room for both rows and the content.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.summary}>
      {!isKeyboardVisible && <WeightStats totals={totals} />}
      <View accessible style={styles.amountRow}>
        <View style={styles.label}>
          <Text variant="smallMedium">Estimated amount</Text>
          <Text variant="footnote">Metal and making, before&nbsp;tax</Text>
        </View>
        <Text variant="amount" testID="total-amount">
          {formatAmount(totals.totalAmount)}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: 130 },
});

export default TotalsSummary;
