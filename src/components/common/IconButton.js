import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  bar: colors.textOnBar,
  raised: colors.textOnBar,
  plain: colors.textSecondary,
  floating: colors.bar,
};

/**
 * A 44-point button with only an icon, so `accessibilityLabel` is required.
 * `variant` is plain (on a light surface), bar (on teal), raised (a tile on
 * teal) or floating (a white disc over an image).
 */
const IconButton = ({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = variant === 'bar' ? 22 : sizes.icon,
  badgeCount = 0,
  style,
  ...touchableProps
}) => (
  <Touchable
    style={[styles.button, styles[variant], style]}
    {...touchableProps}
  >
    <Icon icon={icon} size={size} color={color} />
    <CountBadge count={badgeCount} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  raised: { borderRadius: radii.field, backgroundColor: colors.barRaised },
  floating: { borderRadius: radii.round, backgroundColor: colors.white },
  badge: { position: 'absolute', top: 3, right: 2 },
});

export default IconButton;
