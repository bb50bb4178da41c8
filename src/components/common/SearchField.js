import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  inputTextStyle,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 100;

/** A white search box with a clear button; other props go to the `TextInput`. */
const SearchField = ({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = placeholder,
  ...inputProps
}) => (
  <View style={styles.box}>
    <Icon icon={Search} size={18} color={colors.textSecondary} />
    <TextInput
      role="searchbox"
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.action}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      {...inputProps}
    />
    {Boolean(value) && (
      <IconButton
        icon={X}
        size={18}
        accessibilityLabel="Clear search"
        onPress={() => onChangeText('')}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});

export default SearchField;
