import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';
import { formatCount, formatWeight } from '../../utils/format';
import { Card, Text, Thumbnail, Touchable } from '../common';
import ReorderButton from './ReorderButton';

const LATEST_ORDER_ARG = { limit: 1 };

/** The buyer's latest order with Reorder; nothing before the first order. */
const LatestOrderCard = () => {
  const navigation = useNavigation();
  const { data } = useCachedQuery(api.endpoints.listOrders, LATEST_ORDER_ARG, {
    isPinned: true,
  });
  const order = data?.items[0];
  if (!order) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
        style={styles.summary}
      >
        <Thumbnail url={order.thumbnailUrls[0]} size={48} />
        <View style={styles.text}>
          <Text variant="overline">Latest order</Text>
          <Text variant="bodyStrong">{order.orderNo}</Text>
          <Text variant="caption">
            {`${formatCount(order.totalPieces, 'piece')} · ${formatWeight(order.totalNet)}`}
          </Text>
        </View>
      </Touchable>
      <ReorderButton
        order={order}
        variant="outline"
        size="small"
        icon={null}
        label="Reorder"
        accessibilityLabel={`Reorder ${order.orderNo} into cart`}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});

export default LatestOrderCard;
