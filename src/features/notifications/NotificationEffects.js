import { useNavigation } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../hooks/usePlatform';
import { selectIsForeground, selectIsOnline } from '../sync/syncStatusSlice';
import {
  createAccountGateway,
  receiveNotifications,
  registerForPush,
  savePushToken,
  selectIsPushTokenCleared,
} from './pushThunks';

// Messages that arrive together cause one refresh.
const BATCH_DELAY_MS = 50;

const usePushGateway = () => {
  const dispatch = useDispatch();
  const [gateway] = useState(() => dispatch(createAccountGateway()));
  const isActive = useSelector(
    state => selectIsOnline(state) && selectIsForeground(state),
  );
  const isTokenCleared = useSelector(selectIsPushTokenCleared);

  useEffect(() => {
    if (isActive && isTokenCleared) {
      // A failed save is repeated when the app is next active.
      dispatch(savePushToken(gateway)).catch(noop);
    }
  }, [dispatch, gateway, isActive, isTokenCleared]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    // Neither failure needs the user: registration is repeated when the app is
    // next active, and the bell still counts a notification that was not shown.
    dispatch(registerForPush(gateway)).catch(noop);
    const batch = [];
    const flushBatch = debounce(
      () => dispatch(receiveNotifications(batch.splice(0))).catch(noop),
      BATCH_DELAY_MS,
    );
    const unsubscribe = gateway.onMessage(notification => {
      batch.push(notification);
      flushBatch();
    });
    return () => {
      unsubscribe();
      flushBatch.flush();
    };
  }, [dispatch, gateway, isActive]);
};

const useNotificationPress = () => {
  const { notifier } = usePlatform();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.onNotificationPress(({ orderId }) =>
        navigation.navigate('OrderDetail', { orderId }),
      ),
    [navigation, notifier],
  );
};

/** Renders nothing. It receives notifications while the app is open and online. */
const NotificationEffects = () => {
  usePushGateway();
  useNotificationPress();
  return null;
};

export default NotificationEffects;
