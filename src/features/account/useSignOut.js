import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../components/common';
import { formatCount } from '../../utils/format';
import { signOut } from '../session/sessionThunks';
import { selectUnsyncedCount } from '../sync/editQueueSlice';

const SIGN_OUT_DIALOG = {
  title: 'Sign out?',
  message:
    'Your account keeps its data. Anything saved only on this phone, such as quotations, is erased.',
  confirmLabel: 'Sign out',
};

const createUnsyncedDialog = unsyncedCount => ({
  title: `${formatCount(unsyncedCount, 'change')} not synced`,
  message:
    'Your latest cart or wishlist changes have not reached your account. If you sign out now, they are lost.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
});

export const useSignOut = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const confirmSignOut = async () => {
    const dialog =
      unsyncedCount > 0 ? createUnsyncedDialog(unsyncedCount) : SIGN_OUT_DIALOG;
    if (await confirm(dialog)) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  };
  return { confirmSignOut, isSigningOut };
};
