import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';

/** A grey placeholder; by default one line of text. */
const Skeleton = ({
  width = '100%',
  height = 10,
  radius = radii.thumbnail,
  style,
}) => (
  <View
    style={[styles.skeleton, { width, height, borderRadius: radius }, style]}
  />
);

const styles = StyleSheet.create({
  skeleton: { backgroundColor: colors.skeleton },
});

export default Skeleton;
