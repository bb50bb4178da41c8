import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import {
  getReadyItems,
  isUnresolved,
} from '../../features/quickOrder/editList';
import { useItemTotals } from '../../features/quickOrder/useItemTotals';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatCount, formatWeight } from '../../utils/format';
import { Button, Text } from '../common';

const describeUnresolved = rowCount =>
  `${formatCount(rowCount, 'line needs', 'lines need')} attention and will stay.`;

const QuickOrderFooter = ({ rows, isChecking, onAdd, onShowUnresolved }) => {
  const formatAmount = useAmountFormatter();
  const totals = useItemTotals(useMemo(() => getReadyItems(rows), [rows]));
  const unresolvedCount = isChecking ? 0 : rows.filter(isUnresolved).length;
  const hasPieces = totals.totalPieces > 0;

  return (
    <View style={styles.footer}>
      {hasPieces && (
        <Text variant="caption">
          {`${formatWeight(totals.totalNet)} net · Estimated amount, before tax`}
        </Text>
      )}
      {unresolvedCount > 0 && (
        <View style={styles.attention}>
          <Text variant="captionMedium" aria-live="polite" style={styles.text}>
            {describeUnresolved(unresolvedCount)}
          </Text>
          <Button
            variant="text"
            size="small"
            label="Show"
            onPress={onShowUnresolved}
          />
        </View>
      )}
      <Button
        label={
          hasPieces
            ? `Add ${formatCount(totals.totalPieces, 'piece')}`
            : 'Add to cart'
        }
        trailingLabel={hasPieces && formatAmount(totals.totalAmount)}
        isLoading={isChecking}
        disabled={!hasPieces}
        onPress={() => onAdd(totals.totalPieces)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  attention: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  text: { flex: 1 },
});

export default QuickOrderFooter;
