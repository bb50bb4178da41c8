import { StyleSheet, View } from 'react-native';
import { radii, toneColors } from '../../constants';
import Icon from './Icon';

/** An icon on a tinted disc of diameter `size`; `tone` is a key of `toneColors`. */
const IconBadge = ({ icon, tone = 'info', size = 36, style }) => (
  <View
    style={[
      styles.badge,
      { width: size, height: size, backgroundColor: toneColors[tone].fill },
      style,
    ]}
  >
    <Icon
      icon={icon}
      size={Math.round(size * 0.46)}
      color={toneColors[tone].text}
    />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default IconBadge;
