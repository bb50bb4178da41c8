import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';

/**
 * Lays out `Chip`s. By default they scroll from edge to edge and bring their
 * own gutters; with `isWrapped` they wrap inside the parent.
 */
const ChipRow = ({
  isWrapped = false,
  scrollViewRef,
  style,
  children,
  ...viewProps
}) =>
  isWrapped ? (
    <View style={[styles.wrapped, style]} {...viewProps}>
      {children}
    </View>
  ) : (
    <View style={style} {...viewProps}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
      >
        {children}
      </ScrollView>
    </View>
  );

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolled: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
