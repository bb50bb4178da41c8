import PackageSearch from 'lucide-react-native/icons/package-search';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { ORDER_STATUS_LABELS } from '../../constants';
import { selectIsAdmin } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';
import { EmptyState, PagedList } from '../common';
import OrderCard from './OrderCard';
import OrderSkeletons from './OrderSkeletons';
import StatusFilter from './StatusFilter';

/**
 * The caller's orders under a status filter, which shows counts to admins.
 * `buyerId` and `q` narrow both. `empty` is shown when no status is selected.
 */
const OrderList = ({ status, onStatusChange, buyerId, q, empty }) => {
  const isAdmin = useSelector(selectIsAdmin);
  const orders = usePagedQuery(
    api.endpoints.listOrders,
    { status, buyerId, q },
    { keepPreviousItems: Boolean(q) },
  );
  const counts = useCachedQuery(
    api.endpoints.countOrders,
    { buyerId, q },
    { skip: !isAdmin },
  );
  const hasBuyerName = isAdmin && !buyerId;
  const renderItem = useCallback(
    ({ item }) => <OrderCard order={item} hasBuyerName={hasBuyerName} />,
    [hasBuyerName],
  );

  const refresh = () => {
    orders.refresh();
    if (isAdmin) {
      counts.refetch();
    }
  };

  const emptyStatus = status && (
    <EmptyState
      icon={PackageSearch}
      title="No orders here"
      message={`No ${q ? 'matching ' : ''}order has the status “${ORDER_STATUS_LABELS[status]}”.`}
      actionLabel="Show all statuses"
      onAction={() => onStatusChange(undefined)}
    />
  );

  return (
    <>
      <StatusFilter
        status={status}
        counts={counts.data}
        onChange={onStatusChange}
      />
      <PagedList
        // Each filter starts at the top of its list.
        key={status}
        query={orders}
        renderItem={renderItem}
        itemsName="orders"
        skeleton={<OrderSkeletons />}
        empty={emptyStatus ?? empty}
        onRefresh={refresh}
      />
    </>
  );
};

export default OrderList;
