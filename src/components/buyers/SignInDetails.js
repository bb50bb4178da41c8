import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { buildSignInMessage } from '../../features/buyers/signInDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { api } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { Button, Card, Divider, Text, useToast } from '../common';

/** Shows a temporary password for the last time, with a button that passes it on. */
const SignInDetails = ({ buyer, temporaryPassword }) => {
  const { shareText } = usePlatform();
  const showToast = useToast();
  const { data: supplier } = useCachedQuery(api.endpoints.getSupplier);

  const shareDetails = async () => {
    const supplierName = supplier?.name;
    try {
      await shareText(
        buildSignInMessage({ buyer, temporaryPassword, supplierName }),
      );
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return (
    <View style={styles.details}>
      <Card>
        <Text variant="caption">Account ID</Text>
        <Text variant="bodyStrong" selectable>
          {buyer.email}
        </Text>
        <Divider gap={spacing.md} />
        <Text variant="caption">Temporary password</Text>
        <Text variant="amount" selectable>
          {temporaryPassword}
        </Text>
      </Card>
      <Text variant="small" color={colors.textSecondary}>
        {`Send these to ${buyer.contactName} now. The password is not shown again, but you can always set a new one.`}
      </Text>
      <Button
        icon={Share2}
        label="Share sign-in details"
        onPress={shareDetails}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});

export default SignInDetails;
