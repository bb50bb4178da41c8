export const photoSearchRoutes = {
  tabs: {},
  buyer: {},
  admin: {},
  effects: [],
};
