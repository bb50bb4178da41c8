import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { getInitials } from '../../features/account/getInitials';
import { formatPhone } from '../../utils/format';
import { AppBar, Text } from '../common';

const MONOGRAM_SIZE = 60;
// A longer name would not fit two lines of the heading type.
const MAX_HEADING_LENGTH = 28;

const ProfileHeader = ({ user }) => {
  const contactName =
    user.contactName !== user.businessName && user.contactName;
  const contact = compact([contactName, formatPhone(user.phone)]).join(' · ');
  return (
    <AppBar>
      <View style={styles.row}>
        <View aria-hidden style={styles.monogram}>
          <Text
            variant="heading"
            color={colors.goldOnBar}
            allowFontScaling={false}
          >
            {getInitials(user.businessName)}
          </Text>
        </View>
        <View style={styles.names}>
          <Text
            role="heading"
            variant={
              user.businessName.length > MAX_HEADING_LENGTH
                ? 'title'
                : 'heading'
            }
            color={colors.textOnBar}
            numberOfLines={4}
          >
            {user.businessName}
          </Text>
          <Text
            variant="small"
            color={colors.textOnBarSecondary}
            numberOfLines={3}
          >
            {contact || user.email}
          </Text>
        </View>
      </View>
    </AppBar>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.goldOnBar,
    borderRadius: radii.round,
  },
  names: { flex: 1, gap: 2 },
});

export default ProfileHeader;
