import uniqBy from 'lodash/uniqBy';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { Card, ListRow } from '../common';

const OrderRatesCard = ({ order }) => {
  const formatAmount = useAmountFormatter(order.currency);
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const rates = uniqBy(order.lines, 'purity').map(line =>
    isShowroomMode
      ? `${line.purity} rate hidden`
      : `${line.purity} at ${formatAmount(line.rateUsed)} per g`,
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
