import { useSelector } from 'react-redux';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';
import { selectCachedDesign } from './cachedDesigns';

/**
 * The query of one design. Until it has a response, `data` is any copy of the
 * design on this phone. `isUnavailable` replaces `data` for an inactive design.
 */
export const useDesignQuery = designId => {
  const query = useCachedQuery(api.endpoints.getDesign, { designId });
  const design = useSelector(
    state => query.data ?? selectCachedDesign(state, designId),
  );
  const isUnavailable = query.error?.status === 404 || design?.active === false;
  return { ...query, data: isUnavailable ? undefined : design, isUnavailable };
};
