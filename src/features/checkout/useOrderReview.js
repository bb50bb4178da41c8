import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectCartLines, selectRates } from '../cart/cartSelectors';
import { prepareCart } from '../cart/cartThunks';
import { checkSubmission, placeOrder } from './checkoutThunks';

const STALE_CART_CODES = ['cart_changed', 'cart_empty', 'cart_lines_invalid'];

// A second tap meant for the previous button, or for the previous amounts, must
// not confirm a cart that has only just appeared.
const CONFIRM_DELAY_MS = 600;

const selectDisplayedCart = state => ({
  lines: selectCartLines(state),
  rates: selectRates(state),
});

/**
 * The state of Review order. `cart` is one response of the server: the screen
 * shows nothing else, and `confirmOrder` orders exactly its revision.
 * `previousCart` is what the buyer saw before it.
 */
export const useOrderReview = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const seenCartRef = useRef(selectDisplayedCart(store.getState()));
  const [review, setReview] = useState({});
  const [confirmableCart, setConfirmableCart] = useState(null);
  const [submitError, setSubmitError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { cart } = review;

  const loadCart = useCallback(async () => {
    setReview({});
    try {
      if (await dispatch(checkSubmission())) {
        return;
      }
      const currentCart = await dispatch(prepareCart());
      setReview({ cart: currentCart, previousCart: seenCartRef.current });
      seenCartRef.current = currentCart;
    } catch (error) {
      setReview({ loadError: error });
    }
  }, [dispatch]);

  useEffect(() => {
    const timer = setTimeout(() => setConfirmableCart(cart), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cart]);

  const confirmOrder = async () => {
    setSubmitError(null);
    setIsSubmitting(true);
    try {
      await dispatch(placeOrder(cart.revision));
    } catch (error) {
      setSubmitError(error);
      if (STALE_CART_CODES.includes(error.code)) {
        await loadCart();
      }
    }
    setIsSubmitting(false);
  };

  return {
    ...review,
    loadCart,
    confirmOrder,
    submitError,
    isSubmitting,
    canConfirm:
      Boolean(cart) &&
      cart === confirmableCart &&
      cart.lines.length > 0 &&
      cart.lines.every(line => !line.errorCode),
  };
};
