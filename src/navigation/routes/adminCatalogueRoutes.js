export const adminCatalogueRoutes = {
  tabs: {},
  buyer: {},
  admin: {},
  effects: [],
};
