import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_CODES_PER_REQUEST } from '../scanner/lookupLimits';
import { lookUpDesigns } from '../scanner/lookUpDesigns';

const DEBOUNCE_MS = 250;

/**
 * Looks up each of the typed `codes` once, when typing pauses. Returns
 * `{designsByCode, error, retry}`; a code without a design maps to null.
 */
export const useDesignLookup = codes => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [designsByCode, setDesignsByCode] = useState(() => new Map());
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    setError(null);
    // One batch at a time: its result runs this effect again for the next.
    const [batch] = chunk(
      uniq(codes).filter(code => !designsByCode.has(code)),
      MAX_CODES_PER_REQUEST,
    );
    if (!batch) {
      return undefined;
    }
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      try {
        const designs = await dispatch(
          lookUpDesigns(batch, { ignoreSeparators: true }),
        );
        const entries = [
          ...batch.map((code, index) => [code, designs[index]]),
          // An answer rewrites its line with the exact design number.
          ...designs.filter(Boolean).map(design => [design.designNo, design]),
        ];
        setDesignsByCode(previous => new Map([...previous, ...entries]));
      } catch (lookupError) {
        if (isCurrent) {
          setError(lookupError);
        }
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [codes, designsByCode, dispatch, isOnline, retryCount]);

  return { designsByCode, error, retry: () => setRetryCount(retryCount + 1) };
};
