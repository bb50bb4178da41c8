import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo } from 'react';
import { describeCartChanges } from '../../features/checkout/describeCartChanges';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { InlineMessage } from '../common';

/** Says how `cart` differs from the `previousCart` that the buyer saw. */
const CartChangesNotice = ({ cart, previousCart, style }) => {
  const formatAmount = useAmountFormatter(cart.currency);
  const changes = useMemo(
    () => describeCartChanges(previousCart, cart, formatAmount),
    [cart, formatAmount, previousCart],
  );
  return (
    changes.length > 0 && (
      <InlineMessage
        tone="warning"
        icon={TrendingUp}
        message={[...changes, 'The order below is up to date.'].join('\n')}
        style={style}
      />
    )
  );
};

export default CartChangesNotice;
