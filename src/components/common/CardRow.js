import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants';
import Divider from './Divider';

/** An item of a virtualised list. Consecutive items join into one card. */
const CardRow = ({ isFirst, isLast, style, children }) => (
  <View
    style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}
  >
    {!isFirst && <Divider />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: sizes.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default CardRow;
