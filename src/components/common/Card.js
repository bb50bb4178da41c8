import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants';
import Touchable from './Touchable';

/**
 * A white rounded surface; with `onPress` it is one button. `padding` is all,
 * horizontal (for `ListRow`s and `Divider`s) or none.
 */
const Card = ({ padding = 'all', style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[padding], style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  all: { padding: sizes.cardPadding },
  horizontal: { paddingHorizontal: sizes.cardPadding },
});

export default Card;
