import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../../components/common';
import { describeNotice } from './describeNotice';
import { selectNotices } from './editQueueSlice';

/** Announces newly rejected edits on whichever screen is open. */
export const useNoticeToast = () => {
  const showToast = useToast();
  const notices = useSelector(selectNotices);
  const announcedCountRef = useRef(notices.length);

  useEffect(() => {
    const newNotices = notices.slice(announcedCountRef.current);
    announcedCountRef.current = notices.length;
    if (newNotices.length === 1) {
      showToast({ message: describeNotice(newNotices[0]) });
    } else if (newNotices.length > 1) {
      showToast({
        message: `${newNotices.length} changes were not saved. Your ${newNotices[0].queueName} says why.`,
      });
    }
  }, [notices, showToast]);
};
