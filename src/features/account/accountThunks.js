import { format } from 'date-fns/format';
import { api, fetchFresh, sendMutation } from '../../store/api';
import { shareTextFile } from '../../utils/shareTextFile';
import { userUpdated } from '../session/sessionSlice';
import { endSession } from '../session/sessionThunks';

/** `currentPassword` may be omitted only while the password is temporary. */
export const changePassword =
  ({ currentPassword, newPassword }) =>
  async dispatch => {
    await dispatch(
      sendMutation(api.endpoints.changePassword, {
        body: { currentPassword, newPassword },
      }),
    );
    dispatch(userUpdated({ mustChangePassword: false }));
  };

/** Opens the share sheet with one JSON file of all the account's data. */
export const shareAccountData =
  () =>
  async (dispatch, getState, { platform }) => {
    const data = await dispatch(fetchFresh(api.endpoints.exportAccountData));
    await shareTextFile(platform.files, {
      fileName: `karatline-data-${format(new Date(), 'yyyy-MM-dd')}.json`,
      text: JSON.stringify(data, null, 2),
      mimeType: 'application/json',
      title: 'My Karatline data',
    });
  };

export const deleteAccount = password => async dispatch => {
  await dispatch(
    sendMutation(api.endpoints.deleteAccount, { body: { password } }),
  );
  await dispatch(endSession('deleted'));
};
