import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants';
import {
  selectQueuedEdits,
  selectUnsyncedCount,
} from '../../features/sync/editQueueSlice';
import {
  selectHasStorageFailed,
  selectIsOnline,
  selectSyncError,
} from '../../features/sync/syncStatusSlice';
import { isOfflineError, OFFLINE_MESSAGE } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { Icon, Text } from '../common';

const OFFLINE = { icon: WifiOff, title: OFFLINE_MESSAGE };
const UNREACHABLE = { icon: CloudOff, title: 'Server not reachable' };
const STORAGE_FAILED = {
  icon: TriangleAlert,
  title: 'Could not save on this phone',
};

const isQueueStalled = (state, queueName) => {
  const error = selectSyncError(state, queueName);
  return (
    Boolean(error) &&
    !isOfflineError(error) &&
    selectQueuedEdits(state, queueName).length > 0
  );
};

const selectProblem = state => {
  if (selectHasStorageFailed(state)) {
    return STORAGE_FAILED;
  }
  if (!selectIsOnline(state)) {
    return OFFLINE;
  }
  const isStalled =
    isQueueStalled(state, 'cart') || isQueueStalled(state, 'wishlist');
  return isStalled ? UNREACHABLE : null;
};

/** Says why edits are not reaching the server, and how many are waiting. */
const SyncBanner = () => {
  const problem = useSelector(selectProblem);
  const unsyncedCount = useSelector(state =>
    problem ? selectUnsyncedCount(state) : 0,
  );
  if (!problem) {
    return null;
  }
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <Icon icon={problem.icon} size={16} color={colors.white} />
      <Text variant="captionMedium" color={colors.white} style={styles.title}>
        {problem.title}
      </Text>
      {unsyncedCount > 0 && (
        <Text variant="caption" color={colors.white}>
          {`${formatCount(unsyncedCount, 'change')} will sync`}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.offlineBanner,
  },
  title: { flex: 1 },
});

export default SyncBanner;
