import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants';
import {
  findNextStatus,
  formatBuyerName,
  STATUS_TEXTS,
} from '../../features/orders/orderSteps';
import {
  formatCount,
  formatRelativeTime,
  formatWeight,
} from '../../utils/format';
import { Card, Text, Touchable } from '../common';
import OrderHeading from './OrderHeading';
import StatusChangeButton from './StatusChangeButton';

/** An order summary with the admin's next step. It holds state, so give it a `key`. */
const WaitingOrderCard = ({ order }) => {
  const navigation = useNavigation();
  const nextStatus = findNextStatus(order);
  const openOrder = () =>
    navigation.navigate('OrderDetail', { orderId: order.id });

  return (
    <Card padding="none">
      <Touchable onPress={openOrder} style={styles.heading}>
        <OrderHeading
          title={formatBuyerName(order.businessName)}
          caption={`${order.orderNo} · ${formatRelativeTime(order.createdAt)}`}
          status={order.status}
        />
      </Touchable>
      <View style={styles.actionRow}>
        <Touchable onPress={openOrder} style={styles.figures}>
          <Text variant="smallStrong">
            {formatCount(order.totalPieces, 'piece')}
          </Text>
          <Text variant="caption">{`${formatWeight(order.totalNet)} net`}</Text>
        </Touchable>
        {nextStatus && (
          <StatusChangeButton
            order={order}
            status={nextStatus}
            size="small"
            label={STATUS_TEXTS[nextStatus].shortLabel}
            accessibilityLabel={`${STATUS_TEXTS[nextStatus].shortLabel} ${order.orderNo}`}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { padding: sizes.cardPadding, paddingBottom: spacing.sm },
  actionRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    alignItems: 'center',
    paddingHorizontal: sizes.cardPadding,
    paddingBottom: sizes.cardPadding,
  },
  figures: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default WaitingOrderCard;
