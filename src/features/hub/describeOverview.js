import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatCount, formatInteger, formatTime } from '../../utils/format';

/** The server stops counting at `countLimit`. */
export const formatBoundedCount = (count, countLimit) =>
  count >= countLimit ? `${formatInteger(countLimit)}+` : formatInteger(count);

export const describeActiveCount = (count, countLimit) =>
  count === 0 ? 'None yet' : `${formatBoundedCount(count, countLimit)} active`;

export const describeRatesAge = updatedAt => {
  if (updatedAt === null) {
    return 'Not set';
  }
  const dayCount = differenceInCalendarDays(new Date(), new Date(updatedAt));
  return dayCount > 0
    ? `${formatCount(dayCount, 'day')} old`
    : `Today, ${formatTime(updatedAt)}`;
};

/** Returns the first day's steps in the order in which they build on each other. */
export const listSetupSteps = overview => [
  {
    title: 'Set your metal rates',
    description: 'They price every design.',
    routeName: 'AdminRates',
    isDone: overview.ratesUpdatedAt !== null,
  },
  {
    title: 'Create a collection',
    description: 'Buyers browse by collection.',
    routeName: 'AdminCollectionForm',
    isDone: overview.collectionCount > 0,
  },
  {
    title: 'Add a design',
    description: 'With its weights and photos.',
    routeName: 'AdminDesignForm',
    isDone: overview.designCount > 0,
  },
  {
    title: 'Add a buyer',
    description: 'Nobody else can sign in.',
    routeName: 'AdminBuyerForm',
    isDone: overview.buyerCount > 0,
  },
];

/** A supplier with orders is past the checklist, even after skipping a step. */
export const isFirstDay = overview =>
  overview.orderCounts.every(({ count }) => count === 0) &&
  listSetupSteps(overview).some(step => !step.isDone);

export const describeUnpricedPurities = purities =>
  `No rate is set for ${purities.join(', ')}, so buyers cannot order those designs.`;
