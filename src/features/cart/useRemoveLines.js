import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../components/common';
import { removeCartLines, setCartLines } from './cartThunks';

/** Returns `removeLines(lines, name)`, which removes them and offers Undo. */
export const useRemoveLines = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  return useCallback(
    (lines, name) => {
      dispatch(removeCartLines(lines));
      showToast({
        message: `${name} removed`,
        actionLabel: 'Undo',
        onAction: () => dispatch(setCartLines(lines)),
      });
    },
    [dispatch, showToast],
  );
};
