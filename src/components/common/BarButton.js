import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import Button from './Button';

/** A text `Button` at the right end of an `AppBar`. */
const BarButton = props => (
  <Button
    variant="text"
    size="small"
    color={colors.textOnBar}
    style={styles.button}
    {...props}
  />
);

const styles = StyleSheet.create({
  button: { marginRight: spacing.md },
});

export default BarButton;
