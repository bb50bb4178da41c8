import FormLoadingScreen from '../../components/catalogueAdmin/FormLoadingScreen';
import SupplierForm from '../../components/rates/SupplierForm';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { api } from '../../store/api';

const TITLE = 'Supplier details';

const AdminSupplierScreen = () => {
  const query = useFreshQuery(api.endpoints.getSupplier);
  return query.data ? (
    <SupplierForm title={TITLE} supplier={query.data} />
  ) : (
    <FormLoadingScreen title={TITLE} query={query} fieldCount={3} />
  );
};

export default AdminSupplierScreen;
