import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  getErrorMessage,
  isOfflineError,
  OFFLINE_MESSAGE,
} from '../../utils/errors';
import EmptyState from './EmptyState';

/** Replaces content that failed to load with `error`. */
const ErrorState = ({ error, onRetry }) => (
  <EmptyState
    actionLabel="Retry"
    onAction={() => onRetry()}
    {...(isOfflineError(error)
      ? {
          icon: WifiOff,
          title: OFFLINE_MESSAGE,
          message: 'This is not saved on your phone yet. Connect to load it.',
        }
      : {
          icon: CloudOff,
          title: 'Could not load this',
          message: getErrorMessage(error),
        })}
  />
);

export default ErrorState;
