import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../store/api';

/** The counts change with every cart edit and order, so each screen rereads them. */
export const useDataSummary = () =>
  useCachedQuery(api.endpoints.getDataSummary, undefined, {
    refetchOnMountOrArgChange: true,
  });
