import { colors, spacing } from '../../constants';
import { Card, Divider, Text } from '../common';

/** Shows a temporary password for the last time. */
const SignInDetails = ({ buyer, temporaryPassword }) => (
  <>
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
  </>
);

export default SignInDetails;
