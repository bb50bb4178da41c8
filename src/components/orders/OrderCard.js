import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, ORDER_STATUS_LABELS, radii, spacing } from '../../constants';
import { formatBuyerName } from '../../features/orders/orderSteps';
import { formatCount, formatDate, formatWeight } from '../../utils/format';
import { Card, Text, Thumbnail } from '../common';
import OrderHeading from './OrderHeading';
import OrderProgress from './OrderProgress';

const THUMBNAIL_SIZE = 46;
const MAX_THUMBNAIL_COUNT = 3;

/** An order summary that opens the order. `hasBuyerName` leads with the buyer, for admins. */
const OrderCard = ({ order, hasBuyerName = false }) => {
  const navigation = useNavigation();
  const date = formatDate(order.createdAt);
  const title = hasBuyerName
    ? formatBuyerName(order.businessName)
    : order.orderNo;
  const caption = hasBuyerName ? `${order.orderNo} · ${date}` : date;
  const pieces = formatCount(order.totalPieces, 'piece');
  const weight = `${formatWeight(order.totalNet)} net`;
  // With more designs than tiles, the last tile counts the rest.
  const thumbnailCount =
    order.designCount > MAX_THUMBNAIL_COUNT
      ? MAX_THUMBNAIL_COUNT - 1
      : order.designCount;

  return (
    <Card
      accessibilityLabel={[
        title,
        caption,
        ORDER_STATUS_LABELS[order.status],
        pieces,
        weight,
      ].join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <OrderHeading title={title} caption={caption} status={order.status} />
      <View style={styles.contents}>
        {Array.from({ length: thumbnailCount }, (_, index) => (
          <Thumbnail
            key={index}
            url={order.thumbnailUrls[index]}
            size={THUMBNAIL_SIZE}
          />
        ))}
        {order.designCount > thumbnailCount && (
          <View aria-hidden style={styles.remainder}>
            <Text
              variant="captionMedium"
              color={colors.goldText}
              maxFontSizeMultiplier={1.2}
            >
              {`+${order.designCount - thumbnailCount}`}
            </Text>
          </View>
        )}
        <View style={styles.figures}>
          <Text variant="smallStrong" align="right">
            {pieces}
          </Text>
          <Text variant="caption" align="right">
            {weight}
          </Text>
        </View>
      </View>
      {order.status !== 'Cancelled' && <OrderProgress status={order.status} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  contents: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  remainder: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.imageBackdrop,
  },
  figures: { flex: 1 },
});

export default memo(OrderCard);
