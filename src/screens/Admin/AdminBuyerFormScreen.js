import EditBuyerForm from '../../components/buyers/EditBuyerForm';
import NewBuyerForm from '../../components/buyers/NewBuyerForm';
import { QueryState, SkeletonRows } from '../../components/common';
import Screen from '../../components/layout/Screen';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { api } from '../../store/api';

const StoredBuyer = ({ buyerId }) => {
  const query = useFreshQuery(api.endpoints.getBuyer, { buyerId });
  return query.data ? (
    <EditBuyerForm buyer={query.data} />
  ) : (
    <Screen scroll title="Buyer">
      <QueryState
        query={query}
        skeleton={<SkeletonRows thumbnailSize={36} />}
      />
    </Screen>
  );
};

const AdminBuyerFormScreen = ({ route }) => {
  const buyerId = route.params?.buyerId;
  return buyerId ? <StoredBuyer buyerId={buyerId} /> : <NewBuyerForm />;
};

export default AdminBuyerFormScreen;
