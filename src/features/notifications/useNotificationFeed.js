import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api, useMarkNotificationsReadMutation } from '../../store/api';

/** The latest notifications and the unread count. */
export const useNotificationFeed = () =>
  useCachedQuery(api.endpoints.listNotifications, {});

/** Marks the notifications of `orderId` as read while its screen is in front. */
export const useMarkOrderRead = orderId => {
  const isFocused = useIsFocused();
  const [markRead] = useMarkNotificationsReadMutation();
  const unreadId = useNotificationFeed().data?.items.find(
    item => item.orderId === orderId && !item.isRead,
  )?.id;

  useEffect(() => {
    if (isFocused && unreadId) {
      markRead({ body: { orderId } });
    }
  }, [isFocused, markRead, orderId, unreadId]);
};
