import CollectionScreen from '../../screens/Catalogue/CollectionScreen';
import DesignDetailScreen from '../../screens/Catalogue/DesignDetailScreen';
import HomeScreen from '../../screens/Catalogue/HomeScreen';
import SearchScreen from '../../screens/Search/SearchScreen';
import WishlistScreen from '../../screens/Wishlist/WishlistScreen';

export const catalogueRoutes = {
  tabs: {
    Home: HomeScreen,
    Collection: CollectionScreen,
    Wishlist: WishlistScreen,
  },
  buyer: { DesignDetail: DesignDetailScreen, Search: SearchScreen },
  admin: {},
  effects: [],
};
