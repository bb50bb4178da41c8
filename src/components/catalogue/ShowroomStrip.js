import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { navigateToTab } from '../../navigation/navigateToTab';
import { Icon, Text, Touchable } from '../common';

/** Replaces the rates in showroom mode, so that the next user of the phone knows why they are hidden. */
const ShowroomStrip = () => {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint="Opens Profile, where you can turn it off"
      onPress={() => navigateToTab(navigation, 'Profile')}
      style={styles.strip}
    >
      <Icon icon={EyeOff} size={16} color={colors.goldOnBar} />
      <Text variant="captionMedium" color={colors.textOnBarSecondary}>
        Showroom mode is on
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.barDark,
  },
});

export default ShowroomStrip;
