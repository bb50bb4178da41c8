import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from '../components/common';

/** The options of `confirm` for leaving an edited form. */
export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is left while `isDirty`. Returns `releaseGuard`: call
 * it after a save, before navigating away.
 */
export const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleasedRef.current || (await confirm(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isReleasedRef.current = true;
  }, []);
};
