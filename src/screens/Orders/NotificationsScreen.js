import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  List,
  QueryState,
  RefreshError,
  SkeletonRows,
  useToast,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import NotificationCard from '../../components/notifications/NotificationCard';
import { colors, spacing } from '../../constants';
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
    <Button
      label="Mark all read"
      variant="text"
      size="small"
      color={colors.textOnBar}
      disabled={isMarking}
      onPress={markAllRead}
      style={styles.barButton}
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
      <List
        items={items}
        renderItem={renderItem}
        header={
          <RefreshError
            error={items.length > 0 && query.error}
            onRetry={query.refetch}
            style={styles.message}
          />
        }
        empty={
          <QueryState
            query={query}
            skeleton={<SkeletonRows thumbnailSize={36} />}
          >
            {() => emptyState}
          </QueryState>
        }
        isRefreshing={query.isRefreshing}
        onRefresh={query.refresh}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  barButton: { marginRight: spacing.md },
  message: { marginBottom: spacing.md },
});

export default NotificationsScreen;
