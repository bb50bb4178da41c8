import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { lookUpScan } from './lookUpDesigns';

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
      const design = await dispatch(lookUpScan(scan));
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
