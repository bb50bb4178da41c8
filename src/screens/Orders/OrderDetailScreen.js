import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ReorderButton from '../../components/cart/ReorderButton';
import TotalsSummary from '../../components/cart/TotalsSummary';
import { QueryState, Skeleton, SkeletonRows } from '../../components/common';
import Screen from '../../components/layout/Screen';
import OrderContents from '../../components/orders/OrderContents';
import ShareOrderButton from '../../components/orders/ShareOrderButton';
import StatusChangeButton from '../../components/orders/StatusChangeButton';
import StatusChip from '../../components/orders/StatusChip';
import { radii, spacing } from '../../constants';
import { useMarkOrderRead } from '../../features/notifications/useNotificationFeed';
import { findNextStatus } from '../../features/orders/orderSteps';
import { selectIsAdmin } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';

const OrderDetailScreen = ({ route }) => {
  const { orderId } = route.params;
  const isAdmin = useSelector(selectIsAdmin);
  const query = useCachedQuery(
    api.endpoints.getOrder,
    { orderId },
    // A colleague's change sends an admin no notification.
    { refetchOnMountOrArgChange: true },
  );
  useMarkOrderRead(orderId);

  const order = query.data;
  const nextStatus = order && findNextStatus(order);

  const barActions = order && (
    <>
      <StatusChip
        status={order.status}
        style={[styles.chip, !isAdmin && styles.lastInBar]}
      />
      {isAdmin && <ShareOrderButton order={order} />}
    </>
  );
  const footer = order && (
    <>
      <TotalsSummary totals={order} />
      {!isAdmin && <ReorderButton order={order} />}
      {nextStatus && <StatusChangeButton order={order} status={nextStatus} />}
    </>
  );
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={200} radius={radii.card} />
      <SkeletonRows count={3} thumbnailSize={48} />
    </View>
  );

  return (
    <Screen
      // A notification can replace the order, and an open sheet must not carry over to it.
      key={orderId}
      title={order?.orderNo ?? 'Order'}
      right={barActions}
      footer={footer}
    >
      <QueryState query={query} skeleton={skeleton} errorStyle={styles.error}>
        {() => (
          <OrderContents
            order={order}
            isAdmin={isAdmin}
            isRefreshing={query.isRefreshing}
            onRefresh={query.refresh}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
  lastInBar: { marginRight: spacing.md },
  skeleton: { gap: spacing.md, padding: spacing.gutter },
  error: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});

export default OrderDetailScreen;
