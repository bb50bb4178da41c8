import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, inputTextStyle, radii, sizes } from '../../constants';
import { MAX_QTY } from '../../features/cart/cartRules';
import { IconButton } from '../common';

const WHOLE_NUMBER = /^\d*$/;

/**
 * Steps or types a quantity. `label` names the line for screen readers. With
 * `onRemove` the quantity stays at 1 or more, and at 1 the minus button
 * becomes a remove button.
 */
const QuantityStepper = ({ label, qty, onChange, onRemove, disabled }) => {
  // Text that is not a quantity yet, such as an emptied field.
  const [draftText, setDraftText] = useState(null);
  const minQty = onRemove ? 1 : 0;
  const isRemoval = Boolean(onRemove) && qty === 1;

  const changeQty = newQty => {
    setDraftText(null);
    onChange(newQty);
  };

  const changeText = text => {
    // Dropping the other characters would turn "1.5" into 15.
    if (!WHOLE_NUMBER.test(text) || Number(text) > MAX_QTY) {
      return;
    }
    if (Number(text) >= minQty) {
      onChange(Number(text));
    }
    setDraftText(Number(text) === 0 ? text : null);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isRemoval ? Trash2 : Minus}
        size={16}
        color={colors.action}
        accessibilityLabel={isRemoval ? `Remove ${label}` : `Decrease ${label}`}
        disabled={qty === 0}
        onPress={isRemoval ? onRemove : () => changeQty(qty - 1)}
      />
      <TextInput
        aria-label={`Quantity of ${label}`}
        value={draftText ?? String(qty)}
        onChangeText={changeText}
        onBlur={() => setDraftText(null)}
        editable={!disabled}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        style={[styles.input, qty === 0 && styles.emptyInput]}
      />
      <IconButton
        icon={Plus}
        size={16}
        color={colors.action}
        accessibilityLabel={`Increase ${label}`}
        disabled={disabled || qty >= MAX_QTY}
        onPress={() => changeQty(qty + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  input: {
    ...inputTextStyle,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -6,
    padding: 0,
    fontFamily: fonts.semiBold,
    textAlign: 'center',
  },
  emptyInput: { fontFamily: fonts.regular, color: colors.textSecondary },
});

export default QuantityStepper;
