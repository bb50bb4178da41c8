import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../../components/common';
import { usePlatform } from '../../hooks/usePlatform';
import { useUpdateMeMutation } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { selectUser } from '../session/sessionSlice';
import { selectIsForeground } from '../sync/syncStatusSlice';

/** The account's notification switch, and whether the phone blocks it. */
export const useNotificationSetting = () => {
  const { notifier } = usePlatform();
  const showToast = useToast();
  const isSavedAsEnabled = useSelector(
    state => selectUser(state)?.notificationsEnabled,
  );
  const isForeground = useSelector(selectIsForeground);
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const [permission, setPermission] = useState(null);

  // The permission can change in Settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      notifier.getPermission().then(setPermission);
    }
  }, [isForeground, notifier]);

  const setEnabled = async notificationsEnabled => {
    const { error } = await updateMe({ body: { notificationsEnabled } });
    if (error) {
      showToast({ message: getErrorMessage(error) });
    } else if (notificationsEnabled) {
      setPermission(await notifier.requestPermission());
    }
  };

  const isEnabled = isLoading
    ? originalArgs.body.notificationsEnabled
    : isSavedAsEnabled;
  return {
    isEnabled,
    isBlocked: isEnabled && permission === 'denied',
    setEnabled,
  };
};
