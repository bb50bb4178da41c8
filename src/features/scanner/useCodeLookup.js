import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_CODE_LENGTH } from './lookupLimits';
import { lookUpDesigns } from './lookUpDesigns';

/**
 * Returns `{findDesign, lookup}`. `findDesign({code, isTyped})` resolves to the
 * design or null. `lookup` describes the latest call that found none, or is
 * still running: `{scan, status: 'pending' | 'notFound' | 'failed', error?}`.
 */
export const useCodeLookup = () => {
  const dispatch = useDispatch();
  const [lookup, setLookup] = useState(null);

  const findDesign = async scan => {
    const pendingLookup = { scan, status: 'pending' };
    setLookup(pendingLookup);
    try {
      // A QR code on other goods may hold a whole web address.
      const [design] =
        scan.code.length > MAX_CODE_LENGTH
          ? [null]
          : await dispatch(
              lookUpDesigns([scan.code], { ignoreSeparators: scan.isTyped }),
            );
      setLookup(latest => {
        if (!design) {
          return { scan, status: 'notFound' };
        }
        return latest === pendingLookup ? null : latest;
      });
      return design;
    } catch (error) {
      setLookup({ scan, status: 'failed', error });
      return null;
    }
  };

  return { findDesign, lookup };
};
