import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants';

/** A horizontal rule, with `gap` points above and below it. */
const Divider = ({ gap = 0, style }) => (
  <View style={[styles.divider, { marginVertical: gap }, style]} />
);

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});

export default Divider;
