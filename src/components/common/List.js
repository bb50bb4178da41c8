import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';

const GAP = spacing.md;

// FlashList would otherwise keep the old first item in view, and so hide a new
// one that a refresh puts above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getItemId = item => item.id;

/**
 * A virtualised list or grid (`numColumns`) that brings the screen's gutters
 * and the gaps between its items. `header`, `footer` and `empty` are elements;
 * other props go to `FlashList`. Items are recycled, so they keep no state.
 */
const List = ({
  items,
  renderItem,
  header,
  footer,
  empty,
  isRefreshing = false,
  onRefresh,
  ...listProps
}) => {
  const renderCell = useCallback(
    cell => <View style={styles.cell}>{renderItem(cell)}</View>,
    [renderItem],
  );
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => onRefresh()}
      tintColor={colors.action}
      colors={[colors.action]}
    />
  );

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemId}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter - GAP / 2,
  },
  cell: { flexGrow: 1, paddingHorizontal: GAP / 2, paddingBottom: GAP },
  section: { paddingHorizontal: GAP / 2 },
  empty: { flexGrow: 1, paddingHorizontal: GAP / 2 },
});

export default List;
