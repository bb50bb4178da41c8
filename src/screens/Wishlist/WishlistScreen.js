import Heart from 'lucide-react-native/icons/heart';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import DesignTile from '../../components/catalogue/DesignTile';
import TileSkeletons from '../../components/catalogue/TileSkeletons';
import {
  EmptyState,
  InlineMessage,
  List,
  QueryState,
  RefreshError,
  Text,
  useToast,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import SyncNotices from '../../components/layout/SyncNotices';
import MoveAllButton from '../../components/wishlist/MoveAllButton';
import { spacing } from '../../constants';
import { useQueueRefresh } from '../../features/sync/useQueueRefresh';
import {
  selectIsWishlistLoaded,
  selectWishlistDesigns,
  setWishlisted,
} from '../../features/wishlist/wishlistSlice';
import { navigateToHome } from '../../navigation/navigateToTab';
import { formatCount } from '../../utils/format';

const WishlistScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const designs = useSelector(selectWishlistDesigns);
  const isLoaded = useSelector(selectIsWishlistLoaded);
  const { error, refetch, refresh, isRefreshing } = useQueueRefresh('wishlist');
  const inactiveDesigns = designs.filter(design => !design.active);
  const hasDesigns = designs.length > 0;

  const offerUndo = useCallback(
    (...removedDesigns) =>
      showToast({
        message:
          removedDesigns.length === 1
            ? `${removedDesigns[0].designNo} removed`
            : `${formatCount(removedDesigns.length, 'design')} removed`,
        actionLabel: 'Undo',
        onAction: () => dispatch(setWishlisted(removedDesigns, true)),
      }),
    [dispatch, showToast],
  );

  const removeInactiveDesigns = () => {
    dispatch(setWishlisted(inactiveDesigns, false));
    offerUndo(...inactiveDesigns);
  };

  const header = hasDesigns && (
    <View style={styles.header}>
      <RefreshError error={error} onRetry={refetch} />
      {inactiveDesigns.length > 0 && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(inactiveDesigns.length, 'design is', 'designs are')} no longer available.`}
          actionLabel="Remove"
          onAction={removeInactiveDesigns}
        />
      )}
      <Text variant="caption">{formatCount(designs.length, 'design')}</Text>
    </View>
  );

  const empty = (
    <QueryState
      query={{ data: isLoaded ? designs : undefined, error, refetch }}
      skeleton={<TileSkeletons />}
    >
      {() => (
        <EmptyState
          icon={Heart}
          title="Tap the heart on any design"
          message="Saved designs appear here, on all your phones."
          actionLabel="Browse collections"
          onAction={() => navigateToHome(navigation)}
        />
      )}
    </QueryState>
  );

  return (
    <Screen
      title="Wishlist"
      footer={hasDesigns && <MoveAllButton designs={designs} />}
    >
      <SyncNotices queueName="wishlist" style={styles.notices} />
      <List
        numColumns={2}
        items={designs}
        renderItem={({ item }) => (
          <DesignTile design={item} onWishlistRemove={offerUndo} />
        )}
        header={header}
        empty={empty}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notices: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});

export default WishlistScreen;
