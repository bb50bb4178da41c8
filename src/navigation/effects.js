import { useSubmissionRecovery } from '../features/checkout/useSubmissionRecovery';
import { useNoticeToast } from '../features/sync/useNoticeToast';
import { useQueueSync } from '../features/sync/useQueueSync';
import { useCachedQuery } from '../hooks/useCachedQuery';
import { api } from '../store/api';

// These components render nothing, so their subscriptions re-render no screen.

/** Keeps the user and the supplier's currency current. */
export const AccountEffects = () => {
  api.endpoints.getMe.useQuery();
  useCachedQuery(api.endpoints.getSupplier);
  return null;
};

export const BuyerEffects = () => {
  useSubmissionRecovery();
  useQueueSync('cart');
  useQueueSync('wishlist');
  useNoticeToast();
  return null;
};
