import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCartLinesByKey } from '../cart/cartSelectors';
import { checkConflicts } from './checkConflicts';
import { findCodeCandidates } from './designCodes';
import { resolveEntry } from './resolveEntry';
import { splitList } from './splitList';
import { useDesignLookup } from './useDesignLookup';

/** Reads an order list, and returns `{rows, error, retry}`. */
export const useListRows = text => {
  const entries = useMemo(() => splitList(text), [text]);
  const codes = useMemo(
    () => entries.flatMap(findCodeCandidates).map(({ code }) => code),
    [entries],
  );
  const { designsByCode, error, retry } = useDesignLookup(codes);
  const cartLinesByKey = useSelector(selectCartLinesByKey);

  // A keystroke changes one entry, so the others are not read again.
  const resolveOnce = useMemo(
    () => memoize(entry => resolveEntry(entry, designsByCode)),
    [designsByCode],
  );
  const rows = useMemo(
    () => checkConflicts(entries.map(resolveOnce), cartLinesByKey),
    [cartLinesByKey, entries, resolveOnce],
  );
  return { rows, error, retry };
};
