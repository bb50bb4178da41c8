import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../../components/common';
import { describeNotice } from './describeNotice';
import { selectNotices } from './editQueueSlice';

const ROUTE_NAMES_BY_QUEUE = { cart: 'Cart', wishlist: 'Wishlist' };

/** Announces newly rejected edits, unless the screen that lists them is open. */
export const useNoticeToast = () => {
  const navigation = useNavigation();
  const showToast = useToast();
  const notices = useSelector(selectNotices);
  const announcedCountRef = useRef(notices.length);

  useEffect(() => {
    const newNotices = notices
      .slice(announcedCountRef.current)
      .filter(
        ({ queueName }) =>
          navigation.getCurrentRoute().name !== ROUTE_NAMES_BY_QUEUE[queueName],
      );
    announcedCountRef.current = notices.length;
    if (newNotices.length === 1) {
      showToast({ message: describeNotice(newNotices[0]) });
    } else if (newNotices.length > 1) {
      showToast({
        message: `${newNotices.length} changes were not saved. Your ${newNotices[0].queueName} says why.`,
      });
    }
  }, [navigation, notices, showToast]);
};
