import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { getCacheKey, responseStored } from '../../store/responseCacheSlice';

/**
 * Returns `openDesign(design)`. It stores `design` as the response of
 * `getDesign`, so that Design detail shows at once, and later offline.
 */
export const useOpenDesign = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    design => {
      const parameters = { designId: design.id };
      dispatch(
        responseStored({
          key: getCacheKey('getDesign', parameters),
          endpointName: 'getDesign',
          data: design,
          isPinned: false,
        }),
      );
      navigation.navigate('DesignDetail', parameters);
    },
    [dispatch, navigation],
  );
};
