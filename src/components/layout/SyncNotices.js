import { useDispatch, useSelector } from 'react-redux';
import { describeNotice } from '../../features/sync/describeNotice';
import {
  noticesDismissed,
  selectNotices,
} from '../../features/sync/editQueueSlice';
import { InlineMessage } from '../common';

/** Explains the edits of 'cart' or 'wishlist' that the server did not take. */
const SyncNotices = ({ queueName, style }) => {
  const dispatch = useDispatch();
  const notices = useSelector(selectNotices).filter(
    notice => notice.queueName === queueName,
  );
  return (
    notices.length > 0 && (
      <InlineMessage
        tone="warning"
        message={notices.map(describeNotice).join('\n')}
        actionLabel="OK"
        onAction={() => dispatch(noticesDismissed(queueName))}
        style={style}
      />
    )
  );
};

export default SyncNotices;
