import { useFocusEffect } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import InvalidLinesNotice from '../../components/cart/InvalidLinesNotice';
import TotalsSummary from '../../components/cart/TotalsSummary';
import CartChangesNotice from '../../components/checkout/CartChangesNotice';
import OrderNoteField from '../../components/checkout/OrderNoteField';
import OrderTermsCard from '../../components/checkout/OrderTermsCard';
import ReviewDesignRow from '../../components/checkout/ReviewDesignRow';
import SubmissionNotice from '../../components/checkout/SubmissionNotice';
import {
  Button,
  EmptyState,
  InlineMessage,
  List,
  QueryState,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../constants';
import { groupLinesByDesign } from '../../features/cart/cartSelectors';
import { useOrderReview } from '../../features/checkout/useOrderReview';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { navigateToTab } from '../../navigation/navigateToTab';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../utils/errors';

const SUBMIT_MESSAGES = {
  offline: `${OFFLINE_MESSAGE}. Your order was not placed.`,
  cart_changed:
    'Not placed yet: your order changed. Check it and confirm again.',
  cart_lines_invalid: 'Your order was not placed.',
  storage_failed:
    'Your order was not placed, because this phone has no storage space left.',
};

const getGroupKey = lines => lines[0].designId;

const ReviewList = ({ cart, previousCart, isSubmitting, onEditContact }) => {
  const groups = useMemo(
    () => Object.values(groupLinesByDesign(cart.lines)),
    [cart],
  );
  return (
    <List
      {...useFocusedInputScroll()}
      items={groups}
      keyExtractor={getGroupKey}
      renderItem={({ item, index }) => (
        <ReviewDesignRow
          lines={item}
          currency={cart.currency}
          isFirst={index === 0}
          isLast={index === groups.length - 1}
        />
      )}
      header={
        <CartChangesNotice
          cart={cart}
          previousCart={previousCart}
          style={styles.notice}
        />
      }
      footer={
        <View style={styles.terms}>
          <OrderTermsCard cart={cart} onEditContact={onEditContact} />
          <OrderNoteField editable={!isSubmitting} />
        </View>
      }
    />
  );
};

const ReviewOrderScreen = ({ navigation }) => {
  const review = useOrderReview();
  const { cart, loadCart, loadError, submitError, isSubmitting } = review;

  useFocusEffect(
    useCallback(() => {
      loadCart();
    }, [loadCart]),
  );

  if (!cart || cart.lines.length === 0) {
    return (
      <Screen title="Review order" scroll>
        <QueryState query={{ data: cart, error: loadError, refetch: loadCart }}>
          {() => (
            <EmptyState
              icon={ShoppingBag}
              title="Your cart is now empty"
              message="It may have been ordered on another phone. Nothing was ordered from this one."
              actionLabel="See orders"
              onAction={() => navigateToTab(navigation, 'Orders')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const footer = (
    <>
      {!isSubmitting && <SubmissionNotice />}
      {submitError && (
        <InlineMessage
          message={getErrorMessage(submitError, SUBMIT_MESSAGES)}
        />
      )}
      <InvalidLinesNotice onRemoved={loadCart} />
      <TotalsSummary totals={cart} />
      <Button
        label="Confirm order"
        isLoading={isSubmitting}
        disabled={!review.canConfirm}
        onPress={review.confirmOrder}
      />
    </>
  );

  return (
    <Screen title="Review order" footer={footer}>
      <ReviewList
        cart={cart}
        previousCart={review.previousCart}
        isSubmitting={isSubmitting}
        onEditContact={() => navigation.navigate('ContactDetails')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  terms: { gap: spacing.md },
});

export default ReviewOrderScreen;
