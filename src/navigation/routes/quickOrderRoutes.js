import QuickOrderScreen from '../../screens/QuickOrder/QuickOrderScreen';
import ScanToListScreen from '../../screens/QuickOrder/ScanToListScreen';
import QuotationScreen from '../../screens/Quotation/QuotationScreen';
import RecentQuotationsScreen from '../../screens/Quotation/RecentQuotationsScreen';
import SavedQuotationScreen from '../../screens/Quotation/SavedQuotationScreen';
import ScannerScreen from '../../screens/Scanner/ScannerScreen';

export const quickOrderRoutes = {
  tabs: {},
  buyer: {
    QuickOrder: QuickOrderScreen,
    ScanToList: ScanToListScreen,
    Scanner: ScannerScreen,
    Quotation: QuotationScreen,
    RecentQuotations: RecentQuotationsScreen,
    SavedQuotation: SavedQuotationScreen,
  },
  admin: {},
  effects: [],
};
