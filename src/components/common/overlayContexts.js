import { createContext, useContext } from 'react';

export const OverlayActionsContext = createContext(null);

// Separate from the actions, so that a toast re-renders only the outlets.
export const ToastContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to whether the user confirmed. A null `cancelLabel` leaves one
 * button.
 */
export const useConfirm = () => useContext(OverlayActionsContext).confirm;

/**
 * Returns `showToast({message, actionLabel, onAction, targetRouteName})`, which
 * replaces any earlier toast. `targetRouteName` is the route that `onAction`
 * opens; reaching it in another way dismisses the toast.
 */
export const useToast = () => useContext(OverlayActionsContext).showToast;
