import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A round choice or action. It is a radio button when `isSelected` is given
 * and a button otherwise, unless `role` says differently.
 */
const Chip = ({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  ...touchableProps
}) => {
  const color = isSelected ? colors.white : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="smallMedium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingVertical: spacing.xs,
    paddingHorizontal: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
});

export default Chip;
