import { describeStatus, formatBuyerName } from '../orders/orderSteps';

/** `byline` names the buyer who made the change; it is empty for the supplier's. */
export const describeNotification = notification => ({
  title: describeStatus(notification),
  byline:
    notification.businessName === null
      ? ''
      : `By ${formatBuyerName(notification.businessName)}`,
});
