import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../constants';

/** Text in one `variant` of `typography`; `color` is a value of `colors`. */
const Text = ({ variant = 'body', color, align, style, ...textProps }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles[variant],
      color && { color },
      align && { textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create(typography);

export default Text;
