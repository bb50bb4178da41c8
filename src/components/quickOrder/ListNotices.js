import { getErrorMessage, OFFLINE_MESSAGE } from '../../utils/errors';
import { InlineMessage } from '../common';

const LOOKUP_MESSAGES = {
  offline: `${OFFLINE_MESSAGE}. Your list is saved, and will be checked when you reconnect.`,
};

// Questions whose first choice can be applied to every line at once.
const BULK_ANSWERS = [
  { type: 'duplicate', predicate: 'are repeats', actionLabel: 'Remove them' },
  {
    type: 'quantity',
    predicate: 'have no quantity',
    actionLabel: 'Use 1 each',
  },
];

/** The lookup's `error`, and one answer for a question that many `rows` share. */
const ListNotices = ({ rows, error, onRetry, onAnswerAll }) => (
  <>
    {error && (
      <InlineMessage
        tone={error.code in LOOKUP_MESSAGES ? 'warning' : 'error'}
        message={getErrorMessage(error, LOOKUP_MESSAGES)}
        actionLabel="Retry"
        onAction={onRetry}
      />
    )}
    {BULK_ANSWERS.map(({ type, predicate, actionLabel }) => {
      const rowCount = rows.filter(row => row.question?.type === type).length;
      return (
        rowCount > 1 && (
          <InlineMessage
            key={type}
            tone="warning"
            message={`${rowCount} lines ${predicate}.`}
            actionLabel={actionLabel}
            onAction={() => onAnswerAll(type)}
          />
        )
      );
    })}
  </>
);

export default ListNotices;
