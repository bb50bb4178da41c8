import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  inputTextStyle,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants';
import { useAutoFocus } from '../../hooks/useAutoFocus';
import Field from './Field';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const SECURE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };
// On iOS these have no return key unless the input names one.
const NUMBER_PAD_MODES = ['decimal', 'numeric', 'tel'];
const LABEL_ACTION_HIT_SLOP = { top: 20, bottom: 6, left: 8, right: 8 };

/**
 * A labelled text input; other props and `ref` go to the `TextInput`.
 * - `maxLength` shows a counter, unless `hasCounter` is false.
 * - `secure` hides the text behind a show/hide button.
 * - `labelAction` is `{label, onPress}`, a link opposite the label.
 * - `prefix` and `suffix` are units inside the box, such as "₹" and "g".
 */
const TextField = ({
  ref,
  label,
  accessibilityLabel = label,
  value,
  error,
  hint,
  maxLength,
  hasCounter = maxLength !== undefined,
  secure = false,
  labelAction,
  prefix,
  suffix,
  multiline = false,
  editable = true,
  autoFocus = false,
  inputMode,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  const shouldFocusOnMount = useAutoFocus(inputRef, autoFocus);

  const accessory = labelAction ? (
    <Touchable hitSlop={LABEL_ACTION_HIT_SLOP} onPress={labelAction.onPress}>
      <Text variant="smallStrong" color={colors.action}>
        {labelAction.label}
      </Text>
    </Touchable>
  ) : (
    hasCounter && (
      <Text variant="caption">{`${value?.length ?? 0}/${maxLength}`}</Text>
    )
  );

  return (
    <Field
      label={label}
      accessory={accessory}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          !editable && styles.readOnly,
        ]}
      >
        {Boolean(prefix) && <Text style={styles.prefix}>{prefix}</Text>}
        <TextInput
          ref={inputRef}
          aria-label={accessibilityLabel}
          value={value}
          maxLength={maxLength}
          multiline={multiline}
          editable={editable}
          autoFocus={shouldFocusOnMount}
          inputMode={inputMode}
          returnKeyType={
            NUMBER_PAD_MODES.includes(inputMode) ? 'done' : undefined
          }
          secureTextEntry={secure && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...(secure && SECURE_INPUT_PROPS)}
          {...inputProps}
        />
        {Boolean(suffix) && <Text style={styles.suffix}>{suffix}</Text>}
        {secure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: colors.canvas },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: sizes.cardPadding,
  },
  multiline: {
    minHeight: 76,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 21,
    textAlignVertical: 'top',
  },
  prefix: {
    marginLeft: sizes.cardPadding,
    marginRight: -spacing.sm,
    color: colors.textSecondary,
  },
  suffix: { marginRight: sizes.cardPadding, color: colors.textSecondary },
});

export default TextField;
