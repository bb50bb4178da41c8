import { View } from 'react-native';
import { colors, sizes } from '../../constants';

/**
 * A decorative Lucide icon. Import each `icon` from its own module, as Metro
 * bundles the whole set otherwise: `lucide-react-native/icons/heart`.
 */
const Icon = ({
  icon: Glyph,
  size = sizes.icon,
  color = colors.action,
  fill = 'none',
  strokeWidth = sizes.iconStroke,
  style,
}) => (
  <View aria-hidden style={style}>
    <Glyph size={size} color={color} fill={fill} strokeWidth={strokeWidth} />
  </View>
);

export default Icon;
