import { addToCart } from '../cart/cartThunks';
import {
  preferencesChanged,
  selectPreference,
} from '../preferences/preferencesSlice';
import { addScannedPieces, getReadyItems, getUnresolvedText } from './editList';

/** Twice the length of a full cart pasted from a chat. */
export const MAX_DRAFT_LENGTH = 100000;

export const selectDraft = state =>
  selectPreference(state, 'quickOrderDraft') ?? '';

export const setDraft = text => preferencesChanged({ quickOrderDraft: text });

export const addScanToDraft = item => (dispatch, getState) =>
  dispatch(setDraft(addScannedPieces(selectDraft(getState()), item)));

/**
 * Moves the ready `rows`, which were read from `text`, from the draft to the
 * cart. Returns false and adds nothing if the draft is no longer `text`, as on
 * a second tap.
 */
export const moveRowsToCart = (rows, text) => (dispatch, getState) => {
  if (selectDraft(getState()) !== text) {
    return false;
  }
  dispatch(setDraft(getUnresolvedText(rows)));
  dispatch(addToCart(getReadyItems(rows)));
  return true;
};

/** Restores `previousText`, unless the draft has changed from `text` since. */
export const restoreDraft = (previousText, text) => (dispatch, getState) => {
  if (selectDraft(getState()) === text) {
    dispatch(setDraft(previousText));
  }
};
