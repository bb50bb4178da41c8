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

/** Returns `showToast({message, actionLabel, onAction})`, which replaces any earlier toast. */
export const useToast = () => useContext(OverlayActionsContext).showToast;
