import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { describeItems } from '../../features/quickOrder/formatEntry';
import { useItemTotals } from '../../features/quickOrder/useItemTotals';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatWeight } from '../../utils/format';
import { Button, Divider, StatRow, Text, Thumbnail } from '../common';

/** The latest of the scanned `pieces`, and the running total of all of them. */
const ScanSummary = ({ pieces, onUndo }) => {
  const formatAmount = useAmountFormatter();
  const totals = useItemTotals(pieces);
  const lastPiece = pieces.at(-1);
  const samePieces = pieces.filter(
    ({ design, size }) =>
      design.id === lastPiece.design.id && size === lastPiece.size,
  );

  return (
    <View aria-live="polite">
      {lastPiece && (
        <>
          <View style={styles.lastPiece}>
            <Thumbnail url={lastPiece.design.thumbnailUrl} size={44} />
            <View style={styles.text}>
              <Text variant="bodyMedium">{lastPiece.design.designNo}</Text>
              <Text variant="caption">
                {describeItems([{ ...lastPiece, qty: samePieces.length }])}
              </Text>
            </View>
            <Button variant="text" size="small" label="Undo" onPress={onUndo} />
          </View>
          <Divider gap={spacing.md} />
        </>
      )}
      <StatRow
        stats={[
          {
            label: 'Scanned',
            value: String(totals.totalPieces),
            testID: 'scanned-pieces',
          },
          { label: 'Net weight', value: formatWeight(totals.totalNet) },
          {
            label: 'Estimated amount',
            value: formatAmount(totals.totalAmount),
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  lastPiece: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

export default ScanSummary;
