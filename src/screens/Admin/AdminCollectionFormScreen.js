import CollectionForm from '../../components/catalogueAdmin/CollectionForm';
import FormLoadingScreen from '../../components/catalogueAdmin/FormLoadingScreen';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { api } from '../../store/api';

const AdminCollectionFormScreen = ({ route }) => {
  const collectionId = route.params?.collectionId;
  const query = useFreshQuery(api.endpoints.listCollections, undefined, {
    skip: !collectionId,
  });
  const title = collectionId ? 'Edit collection' : 'New collection';

  return collectionId && !query.data ? (
    <FormLoadingScreen title={title} query={query} fieldCount={3} />
  ) : (
    <CollectionForm
      title={title}
      collection={query.data?.find(({ id }) => id === collectionId)}
    />
  );
};

export default AdminCollectionFormScreen;
