import Gem from 'lucide-react-native/icons/gem';
import { StyleSheet, View } from 'react-native';
import LatestOrderCard from '../../components/cart/LatestOrderCard';
import CollectionTile, {
  COVER_ASPECT_RATIO,
} from '../../components/catalogue/CollectionTile';
import DesignCarousel from '../../components/catalogue/DesignCarousel';
import HomeHeader from '../../components/catalogue/HomeHeader';
import TileSkeletons from '../../components/catalogue/TileSkeletons';
import SubmissionNotice from '../../components/checkout/SubmissionNotice';
import {
  EmptyState,
  InlineMessage,
  List,
  QueryState,
  RefreshError,
  SectionHeader,
  Skeleton,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../constants';
import { useHomeQuery } from '../../features/catalogue/useHomeQuery';
import { useThumbnailPreload } from '../../features/catalogue/useThumbnailPreload';

const HomeSkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton width={140} height={20} />
    <TileSkeletons rowCount={1} />
    <Skeleton width={120} height={20} />
    <TileSkeletons rowCount={2} aspectRatio={COVER_ASPECT_RATIO} />
  </View>
);

const HomeScreen = ({ navigation }) => {
  const query = useHomeQuery();
  const { hasDesigns, newArrivals, collections } = query.data ?? {};
  useThumbnailPreload(newArrivals);
  useThumbnailPreload(collections);
  const openCollection = params => navigation.navigate('Collection', params);

  const sections = hasDesigns && (
    <View style={styles.sections}>
      <SubmissionNotice />
      <RefreshError error={query.error} onRetry={query.refetch} />
      {newArrivals.length > 0 && (
        <View>
          <SectionHeader
            title="New arrivals"
            actionLabel="See all"
            actionAccessibilityLabel="See all new arrivals"
            onAction={() =>
              openCollection({ title: 'New arrivals', isNewArrival: true })
            }
          />
          <DesignCarousel designs={newArrivals} />
        </View>
      )}
      <LatestOrderCard />
      <SectionHeader
        title="Collections"
        actionLabel="All designs"
        onAction={() => openCollection({ title: 'All designs' })}
      />
    </View>
  );

  const empty = hasDesigns ? (
    <InlineMessage
      tone="info"
      message="There are no collections yet. Tap All designs to see the whole catalogue."
    />
  ) : (
    <QueryState query={query} skeleton={<HomeSkeleton />}>
      {() => (
        <EmptyState
          icon={Gem}
          title="Catalogue is being prepared"
          message="Your supplier's designs will appear here as soon as they are added."
          actionLabel="Check again"
          onAction={query.refresh}
        />
      )}
    </QueryState>
  );

  return (
    <Screen header={<HomeHeader rates={query.rates} />}>
      <List
        numColumns={2}
        items={hasDesigns ? collections : []}
        renderItem={({ item }) => (
          <CollectionTile
            collection={item}
            onPress={() =>
              openCollection({
                title: item.name,
                collectionId: item.id,
                designCount: item.designCount,
              })
            }
          />
        )}
        header={sections}
        empty={empty}
        isRefreshing={query.isRefreshing}
        onRefresh={query.refresh}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingBottom: spacing.xs },
  skeleton: { gap: spacing.lg, paddingTop: spacing.md },
});

export default HomeScreen;
