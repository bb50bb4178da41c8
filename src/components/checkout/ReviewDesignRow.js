import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { LINE_ERROR_MESSAGES } from '../../features/cart/cartRules';
import { sumAmounts } from '../../features/pricing/pricing';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatSizeQuantities } from '../../utils/format';
import LineRemarks, { describeRemarks } from '../cart/LineRemarks';
import { CardRow, Text, Thumbnail } from '../common';

/** The `lines` of one design. Consecutive rows join into one card. */
const ReviewDesignRow = ({ lines, currency, isFirst, isLast }) => {
  const formatAmount = useAmountFormatter(currency);
  const [{ design, lineAmount }] = lines;
  const errorCode = lines.find(line => line.errorCode)?.errorCode;
  const amount =
    lineAmount === null ? null : sumAmounts(lines.map(line => line.lineAmount));

  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={!isLast && styles.joined}>
      <View accessible style={styles.row}>
        <Thumbnail url={design.thumbnailUrl} size={48} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="bodyMedium">{design.designNo}</Text>
            <Text variant="smallStrong">{formatAmount(amount)}</Text>
          </View>
          <Text variant="caption">{formatSizeQuantities(lines)}</Text>
          {errorCode && (
            <Text variant="captionMedium" color={colors.danger}>
              {LINE_ERROR_MESSAGES[errorCode]}
            </Text>
          )}
          <LineRemarks remarks={describeRemarks(lines)} />
        </View>
      </View>
    </CardRow>
  );
};

const styles = StyleSheet.create({
  // Cancels the list's gap between items.
  joined: { marginBottom: -spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default ReviewDesignRow;
