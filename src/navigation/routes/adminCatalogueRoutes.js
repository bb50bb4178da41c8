import AdminCollectionFormScreen from '../../screens/Admin/AdminCollectionFormScreen';
import AdminCollectionsScreen from '../../screens/Admin/AdminCollectionsScreen';
import AdminDesignFormScreen from '../../screens/Admin/AdminDesignFormScreen';
import AdminDesignsScreen from '../../screens/Admin/AdminDesignsScreen';
import AdminRatesScreen from '../../screens/Admin/AdminRatesScreen';
import AdminSupplierScreen from '../../screens/Admin/AdminSupplierScreen';

export const adminCatalogueRoutes = {
  tabs: { AdminDesigns: AdminDesignsScreen },
  buyer: {},
  admin: {
    AdminDesignForm: AdminDesignFormScreen,
    AdminCollections: AdminCollectionsScreen,
    AdminCollectionForm: AdminCollectionFormScreen,
    AdminRates: AdminRatesScreen,
    AdminSupplier: AdminSupplierScreen,
  },
  effects: [],
};
