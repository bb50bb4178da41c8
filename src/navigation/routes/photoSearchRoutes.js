import PhotoSearchScreen from '../../screens/Search/PhotoSearchScreen';

export const photoSearchRoutes = {
  tabs: {},
  buyer: { PhotoSearch: PhotoSearchScreen },
  admin: {},
  effects: [],
};
