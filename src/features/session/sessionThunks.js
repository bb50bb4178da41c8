import noop from 'lodash/noop';
import { api, sendMutation } from '../../store/api';
import { sessionEnded, sessionStarted } from './sessionSlice';

// One failing step must not keep the others from running. A launch without a
// session runs them all again.
const wipeAccountData = ({ platform, accountStorage }) =>
  Promise.allSettled([
    platform.tokenStorage.clearTokens(),
    accountStorage.clearAccount(),
    platform.files.deleteGeneratedFiles(),
    platform.imageCache.clearImages(),
    platform.notifier.cancelNotifications(),
  ]);

/** Forgets the account on this phone. `reason` is shown on Sign-in. */
export const endSession =
  (reason = null) =>
  (dispatch, getState, extra) => {
    extra.httpClient.closeSession();
    dispatch(sessionEnded({ reason }));
    dispatch(api.util.resetApiState());
    return extra.taskQueues.session(async () => {
      // The app may be closed before anybody has read why it signed out.
      if (reason === 'disabled') {
        await extra.accountStorage.saveSignOutReason(reason).catch(noop);
      }
      await wipeAccountData(extra);
    });
  };

/** Resumes the stored session, if there is one, without using the network. */
export const restoreSession = () => async (dispatch, getState, extra) => {
  const [tokens, storedState] = await Promise.all([
    extra.platform.tokenStorage.loadTokens(),
    extra.accountStorage.loadState(),
  ]);
  const user = storedState?.session?.user;
  // The iOS keychain outlives a reinstall, so tokens alone are not a session.
  if (!tokens || !user) {
    dispatch(endSession(await extra.accountStorage.loadSignOutReason()));
    return;
  }
  extra.httpClient.openSession(tokens);
  dispatch(sessionStarted({ user, storedState }));
};

/** Rejects with the API error when the server refuses the credentials. */
export const signIn =
  ({ email, password }) =>
  (dispatch, getState, { platform, httpClient, accountStorage, taskQueues }) =>
    taskQueues.session(async () => {
      const { accessToken, refreshToken, user } = await dispatch(
        sendMutation(api.endpoints.login, {
          body: { email, password, deviceName: platform.deviceName },
        }),
      );
      await accountStorage.openAccount(user.id);
      await platform.tokenStorage.saveTokens({ accessToken, refreshToken });
      httpClient.openSession({ accessToken, refreshToken });
      dispatch(api.util.resetApiState());
      dispatch(sessionStarted({ user }));
    });

/** Signs out on this phone even when the server cannot be told. */
export const signOut = () => async dispatch => {
  await dispatch(sendMutation(api.endpoints.logout)).catch(noop);
  await dispatch(endSession());
};
