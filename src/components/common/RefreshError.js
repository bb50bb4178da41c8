import { getErrorMessage, isOfflineError } from '../../utils/errors';
import InlineMessage from './InlineMessage';

/**
 * Tells why the cached content below it could not be refreshed. It leaves an
 * offline `error` to the screen's banner.
 */
const RefreshError = ({ error, onRetry, style }) =>
  error && !isOfflineError(error) ? (
    <InlineMessage
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={() => onRetry()}
      style={style}
    />
  ) : null;

export default RefreshError;
