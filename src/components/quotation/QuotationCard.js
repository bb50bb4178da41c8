import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatAmount, formatCount, formatDateTime } from '../../utils/format';
import { Card, Divider, Text, Thumbnail } from '../common';

const QuotationCard = ({ quotation, onPress }) => {
  const { quoteNo, customerName, createdAt, snapshot, totals, currency } =
    quotation;
  const formatTradeAmount = useAmountFormatter(currency);
  const amount = quotation.isAtCost
    ? formatTradeAmount(totals.totalAmount)
    : formatAmount(totals.totalAmount, currency);

  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <Thumbnail url={snapshot[0].thumbnailUrl} size={52} />
        <View style={styles.text}>
          <Text variant="overline">{quoteNo}</Text>
          <Text variant="bodyMedium" numberOfLines={2}>
            {customerName || 'No customer name'}
          </Text>
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
        </View>
      </View>
      <Divider gap={spacing.md} />
      <View style={styles.totals}>
        <Text variant="caption">
          {`${formatCount(totals.totalPieces, 'piece')} · Estimate`}
        </Text>
        <Text variant="bodyStrong">{amount}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default QuotationCard;
