import AdminBuyerFormScreen from '../../screens/Admin/AdminBuyerFormScreen';
import AdminBuyersScreen from '../../screens/Admin/AdminBuyersScreen';
import AdminImportScreen from '../../screens/Admin/AdminImportScreen';
import HubScreen from '../../screens/Admin/HubScreen';

export const adminRoutes = {
  tabs: { Hub: HubScreen, AdminBuyers: AdminBuyersScreen },
  admin: {
    AdminBuyerForm: AdminBuyerFormScreen,
    AdminImport: AdminImportScreen,
  },
};
