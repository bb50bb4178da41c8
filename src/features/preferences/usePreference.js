import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged, selectPreference } from './preferencesSlice';

/** Like `useState`, for a value that outlives a restart and ends at sign-out. */
export const usePreference = (key, defaultValue) => {
  const dispatch = useDispatch();
  const value = useSelector(state => selectPreference(state, key));
  const setValue = useCallback(
    newValue => dispatch(preferencesChanged({ [key]: newValue })),
    [dispatch, key],
  );
  return [value ?? defaultValue, setValue];
};
