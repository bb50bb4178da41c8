import truncate from 'lodash/truncate';
import SearchX from 'lucide-react-native/icons/search-x';
import { getErrorMessage } from '../../utils/errors';
import { InlineMessage } from '../common';

/** Says why the `lookup` of `useCodeLookup` gave no design. */
const LookupMessage = ({ lookup, onRetry }) => {
  if (lookup?.status === 'notFound') {
    return (
      <InlineMessage
        icon={SearchX}
        message={`Code not in catalogue\n${truncate(lookup.scan.code)}`}
      />
    );
  }
  return (
    lookup?.status === 'failed' && (
      <InlineMessage
        message={getErrorMessage(lookup.error)}
        actionLabel="Retry"
        onAction={() => onRetry(lookup.scan)}
      />
    )
  );
};

export default LookupMessage;
