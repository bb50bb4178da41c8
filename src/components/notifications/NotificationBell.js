import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useNotificationFeed } from '../../features/notifications/useNotificationFeed';
import { IconButton } from '../common';

/** An app bar button that counts the unread notifications and opens the list. */
const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useNotificationFeed().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      variant="bar"
      badgeCount={unreadCount}
      accessibilityLabel={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
