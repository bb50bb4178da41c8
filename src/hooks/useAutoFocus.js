import { createContext, useContext, useEffect } from 'react';

/** Whether the enclosing sheet has finished opening; undefined outside a sheet. */
export const IsSheetOpenContext = createContext(undefined);

/**
 * Returns the `autoFocus` prop for the input at `inputRef`. In a sheet it is
 * false, and the input is focused once the sheet is open: Android shows no
 * keyboard for an input that takes the focus before its `Modal`'s window does.
 */
export const useAutoFocus = (inputRef, autoFocus) => {
  const isSheetOpen = useContext(IsSheetOpenContext);
  useEffect(() => {
    if (autoFocus && isSheetOpen) {
      inputRef.current.focus();
    }
  }, [autoFocus, inputRef, isSheetOpen]);
  return autoFocus && isSheetOpen === undefined;
};
