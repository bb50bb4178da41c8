import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button that dims while pressed or disabled. */
const Touchable = ({
  role = 'button',
  accessibilityLabel,
  disabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={accessibilityLabel}
    disabled={disabled}
    style={({ pressed }) => [
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
