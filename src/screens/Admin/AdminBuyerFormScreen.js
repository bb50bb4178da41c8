import EditBuyerForm from '../../components/buyers/EditBuyerForm';
import NewBuyerForm from '../../components/buyers/NewBuyerForm';
import FormLoadingScreen from '../../components/catalogueAdmin/FormLoadingScreen';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { api } from '../../store/api';

const StoredBuyer = ({ buyerId }) => {
  const query = useFreshQuery(api.endpoints.getBuyer, { buyerId });
  return query.data ? (
    <EditBuyerForm buyer={query.data} />
  ) : (
    <FormLoadingScreen title="Buyer" query={query} fieldCount={6} />
  );
};

const AdminBuyerFormScreen = ({ route }) => {
  const buyerId = route.params?.buyerId;
  return buyerId ? <StoredBuyer buyerId={buyerId} /> : <NewBuyerForm />;
};

export default AdminBuyerFormScreen;
