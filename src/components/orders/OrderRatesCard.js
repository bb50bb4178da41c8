import uniqBy from 'lodash/uniqBy';
import Lock from 'lucide-react-native/icons/lock';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { Card, ListRow } from '../common';

const OrderRatesCard = ({ order }) => {
  const formatAmount = useAmountFormatter(order.currency);
  const rates = uniqBy(order.lines, 'purity').map(
    line => `${line.purity} rate per g: ${formatAmount(line.rateUsed)}`,
  );
  return (
    <Card padding="horizontal">
      <ListRow
        icon={Lock}
        title={rates.join('\n')}
        subtitle="Locked when the order was placed. Amounts are estimates; the final invoice comes from the supplier."
      />
    </Card>
  );
};

export default OrderRatesCard;
