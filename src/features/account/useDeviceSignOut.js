import { useConfirm, useToast } from '../../components/common';
import {
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
} from '../../store/api';
import { getErrorMessage } from '../../utils/errors';

export const useDeviceSignOut = () => {
  const confirm = useConfirm();
  const showToast = useToast();
  const [revokeSession, revocation] = useRevokeSessionMutation();
  const [revokeOtherSessions, { isLoading: isSigningOutOthers }] =
    useRevokeOtherSessionsMutation();

  const confirmAndRevoke = async (deviceLabel, confirmLabel, revoke) => {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceLabel}?`,
      message:
        'The next time a signed-out device connects, your data is erased from it.',
      confirmLabel,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await revoke();
    showToast({
      message: error
        ? getErrorMessage(error, { not_found: 'Already signed out' })
        : `Signed out ${deviceLabel}`,
    });
  };

  return {
    signOutDevice: ({ id, deviceName }) =>
      confirmAndRevoke(deviceName, 'Sign out device', () =>
        revokeSession({ sessionId: id }),
      ),
    signOutOthers: () =>
      confirmAndRevoke('all other devices', 'Sign out devices', () =>
        revokeOtherSessions(),
      ),
    pendingDeviceId: revocation.isLoading && revocation.originalArgs.sessionId,
    isSigningOutOthers,
  };
};
