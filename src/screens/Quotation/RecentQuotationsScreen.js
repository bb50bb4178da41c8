import FileText from 'lucide-react-native/icons/file-text';
import { useSelector } from 'react-redux';
import { EmptyState, List, Text } from '../../components/common';
import Screen from '../../components/layout/Screen';
import QuotationCard from '../../components/quotation/QuotationCard';
import { selectRecentQuotations } from '../../features/quotation/recentQuotations';
import { navigateToTab } from '../../navigation/navigateToTab';

const getQuoteNo = quotation => quotation.quoteNo;

const RecentQuotationsScreen = ({ navigation }) => {
  const quotations = useSelector(selectRecentQuotations);

  const renderQuotation = ({ item }) => (
    <QuotationCard
      quotation={item}
      onPress={() =>
        navigation.navigate('SavedQuotation', { quoteNo: item.quoteNo })
      }
    />
  );

  return (
    <Screen title="Recent quotations">
      {quotations.length === 0 ? (
        <EmptyState
          icon={FileText}
          title="No quotations yet"
          message="Tap Download quotation in the cart. Those that you share or save are kept here."
          actionLabel="View cart"
          onAction={() => navigateToTab(navigation, 'Cart')}
        />
      ) : (
        <List
          items={quotations}
          keyExtractor={getQuoteNo}
          renderItem={renderQuotation}
          footer={
            <Text variant="caption" align="center">
              Kept on this phone until you sign out.
            </Text>
          }
        />
      )}
    </Screen>
  );
};

export default RecentQuotationsScreen;
