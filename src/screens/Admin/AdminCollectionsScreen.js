import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import CollectionRow from '../../components/catalogueAdmin/CollectionRow';
import {
  BarButton,
  Button,
  EmptyState,
  IconButton,
  InlineMessage,
  QueryList,
  useToast,
} from '../../components/common';
import Screen from '../../components/layout/Screen';
import { useCollectionOrder } from '../../features/catalogueAdmin/useCollectionOrder';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { api } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';

const ERROR_MESSAGES = {
  collections_changed:
    'A collection was added meanwhile. Check its position and save again.',
};

const AdminCollectionsScreen = ({ navigation }) => {
  const query = useCachedQuery(api.endpoints.listCollections);
  const order = useCollectionOrder(query.data);
  const showToast = useToast();
  useDiscardGuard(order.isDirty);

  const collectionCount = order.collections.length;
  const addCollection = () => navigation.navigate('AdminCollectionForm');
  const saveOrder = async () => {
    if (await order.save()) {
      showToast({ message: 'Collections rearranged' });
    }
  };

  const renderCollection = ({ item, index }) => {
    const createMove = toIndex =>
      order.collections[toIndex] && (() => order.move(index, toIndex));
    const editCollection = () =>
      navigation.navigate('AdminCollectionForm', { collectionId: item.id });
    return (
      <CollectionRow
        collection={item}
        onPress={order.isEditing ? undefined : editCollection}
        onMoveUp={createMove(index - 1)}
        onMoveDown={createMove(index + 1)}
      />
    );
  };

  const editingParts = {
    title: 'Rearrange',
    right: <BarButton label="Cancel" onPress={order.stop} />,
    footer: (
      <>
        {order.error && (
          <InlineMessage
            message={getErrorMessage(order.error, ERROR_MESSAGES)}
          />
        )}
        <Button
          label="Save arrangement"
          isLoading={order.isSaving}
          onPress={saveOrder}
        />
      </>
    ),
  };
  const listingParts = {
    title: 'Collections',
    right: (
      <>
        {collectionCount > 1 && (
          <IconButton
            icon={ArrowUpDown}
            variant="bar"
            accessibilityLabel="Rearrange collections"
            onPress={order.start}
          />
        )}
        <IconButton
          icon={Plus}
          variant="bar"
          accessibilityLabel="Add a collection"
          onPress={addCollection}
        />
      </>
    ),
  };

  return (
    <Screen {...(order.isEditing ? editingParts : listingParts)}>
      <QueryList
        query={query}
        items={order.collections}
        renderItem={renderCollection}
        empty={
          <EmptyState
            icon={Layers}
            title="No collections yet"
            message="Collections such as Bridal or Everyday Gold group the designs on your buyers' Home screen."
            actionLabel="Add your first collection"
            onAction={addCollection}
          />
        }
      />
    </Screen>
  );
};

export default AdminCollectionsScreen;
