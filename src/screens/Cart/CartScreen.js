import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CartDesignCard from '../../components/cart/CartDesignCard';
import CartFooter from '../../components/cart/CartFooter';
import ReorderNotice from '../../components/cart/ReorderNotice';
import SubmissionNotice from '../../components/checkout/SubmissionNotice';
import {
  BarButton,
  EmptyState,
  List,
  QueryState,
  RefreshError,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import SyncNotices from '../../components/layout/SyncNotices';
import { spacing } from '../../constants';
import {
  selectCartDesignIds,
  selectIsCartLoaded,
} from '../../features/cart/cartSelectors';
import { useQueueRefresh } from '../../features/sync/useQueueRefresh';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { navigateToHome } from '../../navigation/navigateToTab';

const getDesignKey = designId => designId;
const renderDesign = ({ item }) => <CartDesignCard designId={item} />;

const CartScreen = ({ navigation, route }) => {
  const designIds = useSelector(selectCartDesignIds);
  const isLoaded = useSelector(selectIsCartLoaded);
  const { error, refetch, refresh, isRefreshing } = useQueueRefresh('cart');
  const inputScrollProps = useFocusedInputScroll();

  const notices = (
    <>
      {isLoaded && (
        <RefreshError error={error} onRetry={refetch} style={styles.notice} />
      )}
      <SubmissionNotice style={styles.notice} />
      <SyncNotices queueName="cart" style={styles.notice} />
      <ReorderNotice
        reorder={route.params?.reorder}
        onDismiss={() => navigation.setParams({ reorder: undefined })}
        style={styles.notice}
      />
    </>
  );

  const emptyState = (
    <QueryState query={isLoaded ? { data: designIds } : { error, refetch }}>
      {() => (
        <EmptyState
          icon={ShoppingBag}
          title="Your cart is empty"
          message="Tap + on any design, or paste a list in Quick order."
          actionLabel="Browse collections"
          onAction={() => navigateToHome(navigation)}
        />
      )}
    </QueryState>
  );

  return (
    <Screen
      title="Cart"
      right={
        <BarButton
          icon={ClipboardList}
          label="Quick order"
          onPress={() => navigation.navigate('QuickOrder')}
        />
      }
      footer={(isLoaded || designIds.length > 0) && <CartFooter />}
    >
      <List
        {...inputScrollProps}
        items={designIds}
        keyExtractor={getDesignKey}
        renderItem={renderDesign}
        header={notices}
        empty={emptyState}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

export default CartScreen;
