import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';

/** The scrolling content of a `Screen`. */
const ScreenScrollView = ({
  bottomInset,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}) => (
  <ScrollView
    {...useFocusedInputScroll()}
    keyboardShouldPersistTaps="handled"
    refreshControl={
      onRefresh && (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => onRefresh()}
          tintColor={colors.action}
          colors={[colors.action]}
        />
      )
    }
    contentContainerStyle={[
      styles.content,
      { paddingBottom: bottomInset + spacing.xl },
      contentStyle,
    ]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});

export default ScreenScrollView;
