import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { formatPhone } from '../../utils/format';
import { Button, Card, Divider, ListRow } from '../common';

/** The contact details and rates that the order of `cart` will keep. */
const OrderTermsCard = ({ cart, onEditContact }) => {
  const formatAmount = useAmountFormatter(cart.currency);
  const { businessName, contactName, phone, deliveryAddress, taxId } =
    cart.buyer;
  const usedRates = cart.rates.filter(rate =>
    cart.lines.some(line => line.design.purity === rate.purity),
  );
  const contactLines = [
    contactName,
    formatPhone(phone),
    deliveryAddress || 'No delivery address yet',
    taxId && `Tax ID ${taxId}`,
  ];

  return (
    <Card padding="horizontal">
      <ListRow
        icon={Store}
        title={businessName}
        subtitle={contactLines.filter(Boolean).join('\n')}
        right={
          <Button
            variant="text"
            size="small"
            label="Edit"
            accessibilityLabel="Edit contact details"
            onPress={onEditContact}
          />
        }
      />
      {usedRates.length > 0 && (
        <>
          <Divider />
          <ListRow
            icon={Lock}
            title={usedRates
              .map(
                rate =>
                  `${rate.purity} at ${formatAmount(rate.ratePerGram)} per g`,
              )
              .join('\n')}
            subtitle="Locked when you place the order"
          />
        </>
      )}
    </Card>
  );
};

export default OrderTermsCard;
