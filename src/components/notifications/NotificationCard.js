import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { describeNotification } from '../../features/notifications/describeNotification';
import { formatRelativeTime } from '../../utils/format';
import { Card, IconBadge, Text } from '../common';
import Remark from '../orders/Remark';

const STATUS_BADGES = {
  Placed: { icon: ShoppingBag, tone: 'warning' },
  Confirmed: { icon: BadgeCheck, tone: 'info' },
  InProduction: { icon: Hammer, tone: 'info' },
  Dispatched: { icon: Truck, tone: 'info' },
  Delivered: { icon: PackageCheck, tone: 'success' },
  Cancelled: { icon: CircleX, tone: 'error' },
};

const NotificationCard = ({ notification }) => {
  const navigation = useNavigation();
  const { orderId, status, remark, createdAt, isRead } = notification;
  const { title, byline } = describeNotification(notification);
  const caption = [byline, formatRelativeTime(createdAt)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      accessibilityLabel={[!isRead && 'Unread', title, caption, remark]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
      style={styles.card}
    >
      <IconBadge {...STATUS_BADGES[status]} />
      <View style={styles.text}>
        <Text variant={isRead ? 'small' : 'smallStrong'}>{title}</Text>
        <Text variant="caption">{caption}</Text>
        <Remark
          text={remark}
          tone={status === 'Cancelled' ? 'error' : 'info'}
        />
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.goldBadge,
  },
});

export default NotificationCard;
