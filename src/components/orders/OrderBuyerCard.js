import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import { Linking, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { formatBuyerName } from '../../features/orders/orderSteps';
import { Button, Card, ListRow, useToast } from '../common';

const describeBuyer = ({ contactName, phone, email, deliveryAddress, taxId }) =>
  [
    [contactName, phone].filter(Boolean).join(' · '),
    email,
    deliveryAddress,
    taxId && `Tax ID ${taxId}`,
  ]
    .filter(Boolean)
    .join('\n');

/** The `buyer` details that an order froze. `canContact` adds Call and E-mail. */
const OrderBuyerCard = ({ buyer, canContact }) => {
  const showToast = useToast();
  const openUrl = url =>
    Linking.openURL(url).catch(() =>
      showToast({ message: 'No app on this phone can open that.' }),
    );
  const contactActions = [
    buyer.phone && {
      label: 'Call',
      icon: Phone,
      url: `tel:${buyer.phone.replace(/[^+\d]/g, '')}`,
    },
    buyer.email && {
      label: 'E-mail',
      icon: Mail,
      url: `mailto:${buyer.email.split('@').map(encodeURIComponent).join('@')}`,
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
