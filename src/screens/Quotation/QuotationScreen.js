import History from 'lucide-react-native/icons/history';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Skeleton,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import PageSkeleton from '../../components/quotation/PageSkeleton';
import QuotationOptions from '../../components/quotation/QuotationOptions';
import QuotationPreview from '../../components/quotation/QuotationPreview';
import ShowroomNotice from '../../components/quotation/ShowroomNotice';
import { radii, spacing } from '../../constants';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { useCartQuotation } from '../../features/quotation/useCartQuotation';
import { isOfflineError, OFFLINE_MESSAGE } from '../../utils/errors';

const QuotationScreen = ({ navigation }) => {
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const { cart, quotation, error, retry, options, setOptions } =
    useCartQuotation();

  const recentButton = (
    <IconButton
      variant="bar"
      icon={History}
      accessibilityLabel="Recent quotations"
      onPress={() => navigation.navigate('RecentQuotations')}
    />
  );

  if (quotation && !(isShowroomMode && quotation.isAtCost)) {
    return (
      <QuotationPreview quotation={quotation} right={recentButton}>
        <QuotationOptions
          options={options}
          isMarkupHidden={isShowroomMode}
          onChange={setOptions}
        />
      </QuotationPreview>
    );
  }

  const renderState = () => {
    if (isOfflineError(error)) {
      return (
        <EmptyState
          icon={WifiOff}
          title={OFFLINE_MESSAGE}
          message="A quotation needs today's rates. Connect and try again."
          actionLabel="Retry"
          onAction={retry}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!cart) {
      return (
        <View style={styles.loading}>
          <Skeleton height={62} radius={radii.card} />
          <PageSkeleton />
        </View>
      );
    }
    if (quotation) {
      return <ShowroomNotice />;
    }
    return (
      <EmptyState
        icon={ShoppingBag}
        {...(cart.lines.length === 0
          ? {
              title: 'Your cart is empty',
              message: 'Add designs to the cart to make a quotation.',
            }
          : {
              title: 'Some lines cannot be quoted',
              message:
                'They are no longer available, or have no rate. Remove them from the cart first.',
            })}
        actionLabel="Back to cart"
        onAction={() => navigation.goBack()}
      />
    );
  };

  return (
    <Screen title="Quotation" right={recentButton}>
      {renderState()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});

export default QuotationScreen;
