import { QueryState, Text } from '../../components/common';
import Screen from '../../components/layout/Screen';
import RateHistory from '../../components/rates/RateHistory';
import RateList from '../../components/rates/RateList';
import RateListSkeleton from '../../components/rates/RateListSkeleton';
import SupplierRows from '../../components/rates/SupplierRows';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { api } from '../../store/api';

const AdminRatesScreen = () => {
  const queries = [
    useCachedQuery(api.endpoints.listRates),
    useCachedQuery(api.endpoints.getSupplier),
    useCachedQuery(api.endpoints.listRateChanges),
  ];
  const [rates, supplier, changes] = queries.map(query => query.data);
  const refetch = () => Promise.all(queries.map(query => query.refetch()));
  const { isRefreshing, refresh } = useRefresh(refetch);
  const error = queries.find(query => query.error)?.error;

  return (
    <Screen
      scroll
      title="Rates"
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <QueryState
        query={{ data: rates, error, refetch }}
        skeleton={<RateListSkeleton />}
      >
        {() => (
          <>
            <RateList rates={rates} />
            <Text variant="caption">
              A new rate changes every estimate and cart. Orders already placed
              keep theirs. Buyers can order a purity only once it has a rate.
            </Text>
            {supplier && <SupplierRows supplier={supplier} />}
            {changes && <RateHistory changes={changes} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default AdminRatesScreen;
