import Bell from 'lucide-react-native/icons/bell';
import { useSelector } from 'react-redux';
import {
  BarButton,
  EmptyState,
  QueryList,
  SkeletonRows,
  useToast,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import NotificationCard from '../../components/notifications/NotificationCard';
import { useNotificationFeed } from '../../features/notifications/useNotificationFeed';
import { selectIsAdmin } from '../../features/session/sessionSlice';
import { navigateToTab } from '../../navigation/navigateToTab';
import { useMarkNotificationsReadMutation } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';

const renderItem = ({ item }) => <NotificationCard notification={item} />;

const NotificationsScreen = ({ navigation }) => {
  const isAdmin = useSelector(selectIsAdmin);
  const showToast = useToast();
  const query = useNotificationFeed();
  const [markRead, { isLoading: isMarking }] =
    useMarkNotificationsReadMutation();
  const { items = [], cursor, unreadCount } = query.data ?? {};

  const markAllRead = () =>
    markRead({ body: { cursor } })
      .unwrap()
      .catch(error => showToast({ message: getErrorMessage(error) }));

  const markAllButton = unreadCount > 0 && (
    <BarButton
      label="Mark all read"
      disabled={isMarking}
      onPress={markAllRead}
    />
  );
  const emptyState = (
    <EmptyState
      icon={Bell}
      title="No notifications yet"
      message={
        isAdmin
          ? 'New and cancelled orders appear here as they happen.'
          : 'Updates on your orders appear here as they happen.'
      }
      actionLabel="See orders"
      onAction={() =>
        navigateToTab(navigation, isAdmin ? 'AdminOrders' : 'Orders')
      }
    />
  );

  return (
    <Screen title="Notifications" right={markAllButton}>
      <QueryList
        query={query}
        items={items}
        renderItem={renderItem}
        skeleton={<SkeletonRows thumbnailSize={36} />}
        empty={emptyState}
      />
    </Screen>
  );
};

export default NotificationsScreen;
