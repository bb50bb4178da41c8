import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DesignActionBar from '../../components/catalogue/DesignActionBar';
import DesignFacts from '../../components/catalogue/DesignFacts';
import DesignGallery from '../../components/catalogue/DesignGallery';
import WishlistButton from '../../components/catalogue/WishlistButton';
import {
  EmptyState,
  IconButton,
  QueryState,
  RefreshError,
  Skeleton,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { colors, sizes, spacing } from '../../constants';
import { LINE_ERROR_MESSAGES } from '../../features/cart/cartRules';
import { useDesignQuery } from '../../features/catalogue/useDesignQuery';

// On a short phone the name and the weights still show below the image.
const MAX_GALLERY_HEIGHT_RATIO = 0.44;

const DesignSkeleton = ({ galleryHeight }) => (
  <>
    <Skeleton height={galleryHeight} radius={0} />
    <View style={styles.details}>
      <Skeleton width="40%" />
      <Skeleton width="80%" height={22} />
      <Skeleton height={60} />
      <Skeleton width="60%" />
    </View>
  </>
);

const DesignDetailScreen = ({ navigation, route }) => {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const galleryHeight = Math.min(width, height * MAX_GALLERY_HEIGHT_RATIO);
  const query = useDesignQuery(route.params.designId);
  const design = query.data;

  return (
    <Screen
      header={
        <View style={[design && styles.statusBar, { height: insets.top }]} />
      }
      statusBarStyle="dark-content"
      footer={design && <DesignActionBar design={design} />}
      style={styles.screen}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {design && (
          <>
            <DesignGallery
              key={design.id}
              design={design}
              height={galleryHeight}
            />
            <View style={styles.details}>
              <RefreshError error={query.error} onRetry={query.refetch} />
              <DesignFacts design={design} />
            </View>
          </>
        )}
        {query.isUnavailable && (
          <EmptyState
            icon={SearchX}
            title={LINE_ERROR_MESSAGES.design_inactive}
            message="Your supplier has taken this design out of the catalogue."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        )}
        {!design && !query.isUnavailable && (
          <QueryState
            query={query}
            skeleton={<DesignSkeleton galleryHeight={galleryHeight} />}
          />
        )}
      </ScrollView>
      <View style={styles.controls}>
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
        {design && <WishlistButton design={design} size={sizes.touchTarget} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  statusBar: { backgroundColor: colors.imageBackdrop },
  content: { flexGrow: 1 },
  details: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

export default DesignDetailScreen;
