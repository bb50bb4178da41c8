import AdminBuyerFormScreen from '../screens/Admin/AdminBuyerFormScreen';
import AdminCollectionFormScreen from '../screens/Admin/AdminCollectionFormScreen';
import AdminCollectionsScreen from '../screens/Admin/AdminCollectionsScreen';
import AdminDesignFormScreen from '../screens/Admin/AdminDesignFormScreen';
import AdminImportScreen from '../screens/Admin/AdminImportScreen';
import AdminRatesScreen from '../screens/Admin/AdminRatesScreen';
import AdminSupplierScreen from '../screens/Admin/AdminSupplierScreen';
import BuyerOrdersScreen from '../screens/Admin/BuyerOrdersScreen';
import AdminTabs from './AdminTabs';
import ScreenStack from './ScreenStack';
import { SHARED_SCREENS } from './sharedScreens';

const SCREENS = {
  Tabs: AdminTabs,
  AdminDesignForm: AdminDesignFormScreen,
  AdminImport: AdminImportScreen,
  AdminCollections: AdminCollectionsScreen,
  AdminCollectionForm: AdminCollectionFormScreen,
  AdminRates: AdminRatesScreen,
  AdminSupplier: AdminSupplierScreen,
  AdminBuyerForm: AdminBuyerFormScreen,
  BuyerOrders: BuyerOrdersScreen,
  ...SHARED_SCREENS,
};

const AdminNavigator = () => <ScreenStack screens={SCREENS} />;

export default AdminNavigator;
