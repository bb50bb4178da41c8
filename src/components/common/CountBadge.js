import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import Text from './Text';

const MAX_COUNT = 99;

/** A gold count over an icon, whose control's label must include the count. */
const CountBadge = ({ count, style }) =>
  count > 0 ? (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" color={colors.barDark} maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.goldBadge,
  },
});

export default CountBadge;
