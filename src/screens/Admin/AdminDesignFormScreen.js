import DesignForm from '../../components/catalogueAdmin/DesignForm';
import FormLoadingScreen from '../../components/catalogueAdmin/FormLoadingScreen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { api } from '../../store/api';

const AdminDesignFormScreen = ({ route }) => {
  const designId = route.params?.designId;
  const designQuery = useFreshQuery(
    api.endpoints.getDesign,
    { designId },
    { skip: !designId },
  );
  const collectionsQuery = useCachedQuery(api.endpoints.listCollections);
  const supplierQuery = useCachedQuery(api.endpoints.getSupplier);

  const title = designId ? 'Edit design' : 'New design';
  const pendingQuery = [
    designId ? designQuery : supplierQuery,
    collectionsQuery,
  ].find(query => query.data === undefined);

  return pendingQuery ? (
    <FormLoadingScreen title={title} query={pendingQuery} fieldCount={6} />
  ) : (
    <DesignForm
      title={title}
      design={designQuery.data}
      collections={collectionsQuery.data}
      defaultMakingType={supplierQuery.data?.defaultMakingType}
    />
  );
};

export default AdminDesignFormScreen;
