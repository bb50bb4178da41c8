import without from 'lodash/without';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants';
import ConfirmDialog from './ConfirmDialog';
import { OverlayActionsContext, ToastContext } from './overlayContexts';
import Toast from './Toast';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/**
 * Shows the dialogs of `useConfirm`, one at a time, and the toast of
 * `useToast`. On a screen without a `ToastOutlet` the toast is at the top.
 */
const OverlayProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [dialogs, setDialogs] = useState([]);
  const [toast, setToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);

  const actions = useMemo(
    () => ({
      confirm: options =>
        new Promise(resolve => {
          Keyboard.dismiss();
          setDialogs(queue => [...queue, { options, resolve }]);
        }),
      showToast: setToast,
      dismissToast: () => setToast(null),
      registerOutlet: outletId => {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => without(ids, outletId));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      actions.dismissToast,
      toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [actions, toast]);

  const activeOutletId = outletIds.at(-1);
  const toastState = useMemo(
    () => ({ toast, activeOutletId }),
    [toast, activeOutletId],
  );

  const [dialog] = dialogs;
  const closeDialog = isConfirmed => {
    setDialogs(queue => without(queue, dialog));
    dialog.resolve(isConfirmed);
  };

  return (
    <OverlayActionsContext value={actions}>
      <ToastContext value={toastState}>{children}</ToastContext>
      {toast && !activeOutletId && (
        <Toast
          {...toast}
          onDismiss={actions.dismissToast}
          style={{ top: insets.top + spacing.sm }}
        />
      )}
      {dialog && <ConfirmDialog {...dialog.options} onClose={closeDialog} />}
    </OverlayActionsContext>
  );
};

export default OverlayProvider;
