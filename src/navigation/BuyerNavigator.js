import { useSelector } from 'react-redux';
import CartSheetProvider from '../components/cart/CartSheetProvider';
import { useThumbnailPreload } from '../features/catalogue/useThumbnailPreload';
import { useSubmissionRecovery } from '../features/checkout/useSubmissionRecovery';
import { useNoticeToast } from '../features/sync/useNoticeToast';
import { useQueueSync } from '../features/sync/useQueueSync';
import { selectWishlistDesigns } from '../features/wishlist/wishlistSlice';
import DeleteAccountScreen from '../screens/Account/DeleteAccountScreen';
import OrderPlacedScreen from '../screens/Cart/OrderPlacedScreen';
import ReviewOrderScreen from '../screens/Cart/ReviewOrderScreen';
import DesignDetailScreen from '../screens/Catalogue/DesignDetailScreen';
import QuickOrderScreen from '../screens/QuickOrder/QuickOrderScreen';
import ScanToListScreen from '../screens/QuickOrder/ScanToListScreen';
import QuotationScreen from '../screens/Quotation/QuotationScreen';
import RecentQuotationsScreen from '../screens/Quotation/RecentQuotationsScreen';
import SavedQuotationScreen from '../screens/Quotation/SavedQuotationScreen';
import ScannerScreen from '../screens/Scanner/ScannerScreen';
import PhotoSearchScreen from '../screens/Search/PhotoSearchScreen';
import SearchScreen from '../screens/Search/SearchScreen';
import BuyerTabs from './BuyerTabs';
import ScreenStack from './ScreenStack';
import { SHARED_SCREENS } from './sharedScreens';

const SCREENS = {
  Tabs: BuyerTabs,
  DesignDetail: DesignDetailScreen,
  Search: SearchScreen,
  PhotoSearch: PhotoSearchScreen,
  Scanner: ScannerScreen,
  QuickOrder: QuickOrderScreen,
  ScanToList: ScanToListScreen,
  ReviewOrder: ReviewOrderScreen,
  OrderPlaced: OrderPlacedScreen,
  Quotation: QuotationScreen,
  RecentQuotations: RecentQuotationsScreen,
  SavedQuotation: SavedQuotationScreen,
  DeleteAccount: DeleteAccountScreen,
  ...SHARED_SCREENS,
};

// It renders nothing, so its subscriptions re-render no screen.
const BuyerEffects = () => {
  useSubmissionRecovery();
  useQueueSync('cart');
  useQueueSync('wishlist');
  useNoticeToast();
  // The wishlist shows offline even if its tab was never opened online.
  useThumbnailPreload(useSelector(selectWishlistDesigns));
  return null;
};

const BuyerNavigator = () => (
  <CartSheetProvider>
    <ScreenStack screens={SCREENS} />
    <BuyerEffects />
  </CartSheetProvider>
);

export default BuyerNavigator;
