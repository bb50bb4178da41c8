import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { prepareCart } from '../cart/cartThunks';
import { usePreference } from '../preferences/usePreference';
import { selectUser } from '../session/sessionSlice';
import { createQuotation } from './quotation';
import { useTask } from './useTask';

const isQuotable = ({ lines }) =>
  lines.length > 0 && lines.every(line => !line.errorCode);

/**
 * Drafts a quotation of the server's current cart. `quotation` is null unless
 * every line of `cart` can be ordered. Different `options` give a new quotation
 * with its own number; the markup is remembered.
 */
export const useCartQuotation = () => {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const [customerName, setCustomerName] = useState('');
  const [markupPercent, setMarkupPercent] = usePreference('markupPercent', 0);
  const {
    result: cart,
    error,
    retry,
  } = useTask(useCallback(() => dispatch(prepareCart()), [dispatch]));

  const quotation = useMemo(
    () =>
      cart && isQuotable(cart)
        ? createQuotation({ cart, userId, customerName, markupPercent })
        : null,
    [cart, userId, customerName, markupPercent],
  );

  return {
    cart,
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
