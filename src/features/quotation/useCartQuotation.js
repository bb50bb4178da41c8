import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCurrency } from '../../hooks/useAmountFormatter';
import { prepareCart } from '../cart/cartThunks';
import { usePreference } from '../preferences/usePreference';
import { selectUser } from '../session/sessionSlice';
import { createQuotation } from './quotation';
import { useTask } from './useTask';

// The user is read once, so a refresh of the profile issues no new quote number.
const loadInputs = () => async (dispatch, getState) => ({
  cart: await dispatch(prepareCart()),
  user: selectUser(getState()),
});

const isQuotable = ({ lines }) =>
  lines.length > 0 && lines.every(line => !line.errorCode);

/**
 * Drafts a quotation of the server's current cart. `quotation` is null unless
 * every line of `cart` can be ordered. Different `options` give a new quotation
 * with its own number; the markup is remembered.
 */
export const useCartQuotation = () => {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  const [customerName, setCustomerName] = useState('');
  const [markupPercent, setMarkupPercent] = usePreference('markupPercent', 0);
  const {
    result: inputs,
    error,
    retry,
  } = useTask(useCallback(() => dispatch(loadInputs()), [dispatch]));

  const quotation = useMemo(
    () =>
      inputs && isQuotable(inputs.cart)
        ? createQuotation({ ...inputs, currency, customerName, markupPercent })
        : null,
    [inputs, currency, customerName, markupPercent],
  );

  return {
    cart: inputs?.cart,
    quotation,
    error,
    retry,
    options: { customerName, markupPercent },
    setOptions: options => {
      setCustomerName(options.customerName);
      setMarkupPercent(options.markupPercent);
    },
  };
};
