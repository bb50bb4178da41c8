import { api, sendMutation } from '../../store/api';
import { isConnectionError } from '../../utils/errors';
import { selectActiveCachedDesigns } from '../catalogue/cachedDesigns';
import { MAX_CODE_LENGTH } from './lookupLimits';

/** Resolves to the active design, or null, for each of `codes` in order. */
export const lookUpDesigns =
  (codes, { ignoreSeparators }) =>
  async dispatch => {
    const results = await dispatch(
      sendMutation(api.endpoints.lookupDesigns, {
        body: { codes, ignoreSeparators },
      }),
    );
    return results.map(({ design }) => design);
  };

/**
 * Resolves to the design of one scanned or typed code, or null. Without a
 * connection, a design stored on the phone is still found.
 */
export const lookUpScan =
  ({ code, isTyped }) =>
  async (dispatch, getState) => {
    // A QR code on other goods may hold a whole web address.
    if (code.length > MAX_CODE_LENGTH) {
      return null;
    }
    try {
      const [design] = await dispatch(
        lookUpDesigns([code], { ignoreSeparators: isTyped }),
      );
      return design;
    } catch (error) {
      const cachedDesign = selectActiveCachedDesigns(getState()).find(
        design => design.designNo === code.toUpperCase(),
      );
      if (cachedDesign && isConnectionError(error)) {
        return cachedDesign;
      }
      throw error;
    }
  };
