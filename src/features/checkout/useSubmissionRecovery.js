import { CommonActions, useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground, selectIsOnline } from '../sync/syncStatusSlice';
import { receiptShown, selectReceipt } from './checkoutSlice';
import { checkSubmission } from './checkoutThunks';

const replaceReviewWithReceipt = receipt => state => {
  const routes = [
    ...state.routes.filter(route => route.name !== 'ReviewOrder'),
    { name: 'OrderPlaced', params: receipt },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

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

  useEffect(() => {
    if (isOnline && isForeground) {
      dispatch(checkSubmission()).catch(noop);
    }
  }, [dispatch, isForeground, isOnline]);

  useEffect(() => {
    if (receipt) {
      navigation.dispatch(replaceReviewWithReceipt(receipt));
      dispatch(receiptShown());
    }
  }, [dispatch, navigation, receipt]);
};
