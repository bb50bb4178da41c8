import { editsQueued } from '../sync/editQueueSlice';
import { syncQueue } from '../sync/syncThunks';
import {
  MAX_LINE_COUNT,
  MAX_QTY,
  MAX_REMARK_LENGTH,
  getAvailabilityErrorCode,
  getLineKey,
  getLineName,
} from './cartRules';
import { selectCartLinesByKey, selectExistingLineKeys } from './cartSelectors';

const getKey = ({ design, size }) => getLineKey({ designId: design?.id, size });

const createEdit = (line, state) => {
  const { design, size, qty, remark } = line;
  const key = getKey(line);
  const currentRemark = selectCartLinesByKey(state).get(key)?.remark;
  const values = {
    qty,
    // An omitted remark is not changed, which preserves another phone's remark.
    remark: remark === currentRemark ? undefined : remark,
    // Lets the server refuse the edit if another phone has ordered the line.
    isExistingLine: selectExistingLineKeys(state).has(key),
  };
  return {
    key,
    label: getLineName(line),
    body: {
      designId: design.id,
      size,
      ...(qty === 0 ? { isRemoved: true } : values),
    },
  };
};

/**
 * Sets `lines` of `{design, size, qty, remark}` in the cart; a `qty` of 0
 * removes the line. Lines that would not change are skipped.
 */
export const setCartLines = lines => (dispatch, getState) => {
  const linesByKey = selectCartLinesByKey(getState());
  const changedLines = lines.filter(line => {
    const currentLine = linesByKey.get(getKey(line));
    return currentLine
      ? line.qty !== currentLine.qty || line.remark !== currentLine.remark
      : line.qty > 0;
  });
  if (changedLines.length > 0) {
    dispatch(
      editsQueued({
        queueName: 'cart',
        edits: changedLines.map(line => createEdit(line, getState())),
        designs: changedLines.map(line => line.design),
      }),
    );
  }
};

export const removeCartLines = lines =>
  setCartLines(lines.map(line => ({ ...line, qty: 0 })));

// A remark is an instruction to the workshop, so neither one may be dropped.
const joinRemarks = (currentRemark = '', addedRemark = '') =>
  [...new Set([...currentRemark.split('; '), ...addedRemark.split('; ')])]
    .filter(Boolean)
    .join('; ');

/**
 * Adds `items` of `{design, size, qty, remark?}` to what the cart holds, and
 * returns `{addedItems, skippedItems}`. A skipped item has an `errorCode` of
 * LINE_ERROR_MESSAGES and is never added in part.
 */
export const addToCart = items => (dispatch, getState) => {
  const linesByKey = new Map(selectCartLinesByKey(getState()));
  const changedKeys = new Set();
  const result = { addedItems: [], skippedItems: [] };

  for (const item of items) {
    const { design, size } = item;
    const key = getKey(item);
    const currentLine = linesByKey.get(key);
    const qty = (currentLine?.qty ?? 0) + item.qty;
    const remark = joinRemarks(currentLine?.remark, item.remark);
    const isCartFull = !currentLine && linesByKey.size >= MAX_LINE_COUNT;
    const errorCode =
      getAvailabilityErrorCode(design, size) ??
      (qty > MAX_QTY ? 'qty_limit' : null) ??
      (remark.length > MAX_REMARK_LENGTH ? 'remark_limit' : null) ??
      (isCartFull ? 'cart_full' : null);
    if (errorCode) {
      result.skippedItems.push({ ...item, errorCode });
    } else {
      linesByKey.set(key, { design, size, qty, remark });
      changedKeys.add(key);
      result.addedItems.push(item);
    }
  }

  dispatch(setCartLines([...changedKeys].map(key => linesByKey.get(key))));
  return result;
};

/**
 * Sends the queued edits and resolves to the server's current cart. Rejects
 * with the API error, at once when offline.
 */
export const prepareCart = () => syncQueue('cart');
