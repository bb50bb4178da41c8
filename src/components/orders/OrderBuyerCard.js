import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { formatBuyerName } from '../../features/orders/orderSteps';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createEmailUrl, createPhoneUrl } from '../../utils/contactUrls';
import { formatPhone } from '../../utils/format';
import { Button, Card, ListRow } from '../common';

const describeBuyer = ({ contactName, phone, email, deliveryAddress, taxId }) =>
  [
    [contactName, formatPhone(phone)].filter(Boolean).join(' · '),
    email,
    deliveryAddress,
    taxId && `Tax ID ${taxId}`,
  ]
    .filter(Boolean)
    .join('\n');

/** The `buyer` details that an order froze. `canContact` adds Call and E-mail. */
const OrderBuyerCard = ({ buyer, canContact }) => {
  const openUrl = useOpenUrl();
  const contactActions = [
    buyer.phone && {
      label: 'Call',
      icon: Phone,
      url: createPhoneUrl(buyer.phone),
    },
    buyer.email && {
      label: 'E-mail',
      icon: Mail,
      url: createEmailUrl(buyer.email),
    },
  ].filter(Boolean);

  return (
    <Card padding="horizontal">
      <ListRow
        icon={Store}
        title={formatBuyerName(buyer.businessName)}
        subtitle={describeBuyer(buyer)}
      />
      {canContact && contactActions.length > 0 && (
        <View style={styles.actions}>
          {contactActions.map(({ label, icon, url }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant="outline"
              size="small"
              onPress={() => openUrl(url)}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  action: { flex: 1 },
});

export default OrderBuyerCard;
