import { accountRoutes } from './accountRoutes';
import { adminCatalogueRoutes } from './adminCatalogueRoutes';
import { adminRoutes } from './adminRoutes';
import { authRoutes } from './authRoutes';
import { cartRoutes } from './cartRoutes';
import { catalogueRoutes } from './catalogueRoutes';
import { orderRoutes } from './orderRoutes';
import { photoSearchRoutes } from './photoSearchRoutes';
import { quickOrderRoutes } from './quickOrderRoutes';

const AREAS = [
  accountRoutes,
  adminCatalogueRoutes,
  adminRoutes,
  authRoutes,
  cartRoutes,
  catalogueRoutes,
  orderRoutes,
  photoSearchRoutes,
  quickOrderRoutes,
];

export const getScreens = group =>
  Object.assign({}, ...AREAS.map(area => area[group]));

export const EFFECTS = AREAS.flatMap(area => area.effects ?? []);

const EmptyScreen = () => null;

export const getTabScreen = name => getScreens('tabs')[name] ?? EmptyScreen;
