import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a card: an `icon` (or any `left` element), `title`, `subtitle` and
 * `value`. With `onPress` it is one button and ends in a chevron, unless
 * `right` replaces that.
 */
const ListRow = ({
  icon,
  left = icon && <IconBadge icon={icon} />,
  title,
  subtitle,
  value,
  right,
  style,
  ...props
}) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {left}
      <View style={styles.text}>
        <Text variant="bodyMedium">{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {value !== undefined && <Text variant="caption">{value}</Text>}
      {right === undefined && props.onPress ? (
        <Icon icon={ChevronRight} size={18} color={colors.textSecondary} />
      ) : (
        right
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

export default ListRow;
