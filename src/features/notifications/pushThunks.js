import noop from 'lodash/noop';
import uniqBy from 'lodash/uniqBy';
import { api, sendMutation } from '../../store/api';
import { saveState } from '../../store/persistence';
import {
  preferencesChanged,
  selectPreference,
} from '../preferences/preferencesSlice';
import { selectUser } from '../session/sessionSlice';
import { describeNotification } from './describeNotification';

// Older notifications of a backlog appear only in the Notifications screen.
export const MAX_DISPLAYED_COUNT = 5;

/** Returns the platform's `PushGateway`, with its cursor stored per account. */
export const createAccountGateway =
  () =>
  (dispatch, getState, { platform, httpClient }) =>
    platform.createPushGateway({
      httpClient,
      notifier: platform.notifier,
      cursorStorage: {
        getCursor: () => selectPreference(getState(), 'notificationCursor'),
        setCursor: notificationCursor => {
          dispatch(preferencesChanged({ notificationCursor }));
          // The sync banner reports a failed write, and polling goes on from memory.
          return dispatch(saveState()).catch(noop);
        },
      },
    });

export const savePushToken = gateway => async dispatch => {
  const body = { pushToken: await gateway.register() };
  await dispatch(sendMutation(api.endpoints.updateMe, { body }));
};

/** The server clears the account's token whenever one of its devices is signed out. */
export const selectIsPushTokenCleared = state =>
  Boolean(selectPreference(state, 'isPushRegistered')) &&
  selectUser(state)?.pushToken === null;

/** Asks for permission and saves the push token, once per sign-in. */
export const registerForPush = gateway => async (dispatch, getState) => {
  if (selectPreference(getState(), 'isPushRegistered')) {
    return;
  }
  await dispatch(savePushToken(gateway));
  if (selectUser(getState()).notificationsEnabled) {
    await gateway.requestPermission();
  }
  dispatch(preferencesChanged({ isPushRegistered: true }));
};

const toLocalNotification = notification => {
  const { title, byline } = describeNotification(notification);
  return {
    // An order's newer notification replaces its older one.
    id: notification.orderId,
    title,
    body:
      [byline, notification.remark].filter(Boolean).join(': ') ||
      'Tap to see the order.',
    data: { orderId: notification.orderId },
  };
};

/** Refreshes the screens on display and shows `notifications`, which are oldest first. */
export const receiveNotifications =
  notifications =>
  async (dispatch, getState, { platform: { notifier } }) => {
    dispatch(api.util.invalidateTags(['orders', 'notifications']));

    const isAllowed =
      (await notifier.getPermission()) === 'granted' &&
      selectUser(getState())?.notificationsEnabled;
    if (!isAllowed) {
      return;
    }
    const latestUnread = uniqBy([...notifications].reverse(), 'orderId')
      .filter(notification => !notification.isRead)
      .slice(0, MAX_DISPLAYED_COUNT);
    await Promise.all(
      latestUnread.map(notification =>
        notifier.displayNotification(toLocalNotification(notification)),
      ),
    );
  };
