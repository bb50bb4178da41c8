import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasConfirmedLines } from '../cart/cartSelectors';
import { selectIsForeground, selectIsOnline } from '../sync/syncStatusSlice';
import { receiptShown, selectReceipt } from './checkoutSlice';
import { checkSubmission } from './checkoutThunks';

/**
 * Asks about an unanswered order whenever the server can be reached again, and
 * opens Order placed for any order that is placed or found.
 */
export const useSubmissionRecovery = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const receipt = useSelector(selectReceipt);
  // A request that commits after the last check shows first as an emptied cart.
  const hasConfirmedLines = useSelector(selectHasConfirmedLines);

  useEffect(() => {
    if (isOnline && isForeground) {
      dispatch(checkSubmission()).catch(noop);
    }
  }, [dispatch, hasConfirmedLines, isForeground, isOnline]);

  useEffect(() => {
    if (receipt) {
      const isReviewOpen = navigation.getCurrentRoute().name === 'ReviewOrder';
      const openScreen = isReviewOpen
        ? StackActions.replace
        : CommonActions.navigate;
      navigation.dispatch(openScreen('OrderPlaced', receipt));
      dispatch(receiptShown());
    }
  }, [dispatch, navigation, receipt]);
};
