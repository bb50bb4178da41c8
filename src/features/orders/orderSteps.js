import { ORDER_STATUSES } from '../../constants';

/** The statuses of an order that runs to completion. */
export const ORDER_STEPS = ORDER_STATUSES.filter(
  status => status !== 'Cancelled',
);

/** `shortLabel` is for a card; `phrase` completes "Order KL-00001 ...". */
export const STATUS_TEXTS = {
  Placed: { phrase: 'has been placed' },
  Confirmed: {
    label: 'Confirm order',
    shortLabel: 'Confirm',
    phrase: 'has been confirmed',
  },
  InProduction: {
    label: 'Start production',
    shortLabel: 'Start production',
    phrase: 'is in production',
  },
  Dispatched: {
    label: 'Mark as dispatched',
    shortLabel: 'Dispatch',
    phrase: 'has been dispatched',
  },
  Delivered: {
    label: 'Mark as delivered',
    shortLabel: 'Mark delivered',
    phrase: 'has been delivered',
  },
  Cancelled: { label: 'Cancel order', phrase: 'has been cancelled' },
};

export const describeStatus = ({ orderNo, status }) =>
  `Order ${orderNo} ${STATUS_TEXTS[status].phrase}`;

/** Account deletion erases a buyer's names from their orders. */
export const formatBuyerName = name => name || 'Deleted account';

export const findNextStatus = order =>
  order.allowedStatuses.find(status => status !== 'Cancelled');

export const canCancel = order => order.allowedStatuses.includes('Cancelled');

/** Returns the history, followed by the steps still to come, which have no `at`. */
export const buildTimeline = ({ status, statusHistory }) => {
  const remainingSteps =
    status === 'Cancelled' ? [] : ORDER_STEPS.slice(statusHistory.length);
  return [...statusHistory, ...remainingSteps.map(step => ({ status: step }))];
};
