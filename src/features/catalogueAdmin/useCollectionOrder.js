import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { api, useReorderCollectionsMutation } from '../../store/api';
import { moveItem } from '../../utils/moveItem';

const getIds = collections => collections.map(({ id }) => id);

/** A draft order of `collections`, which buyers see only once it is saved. */
export const useCollectionOrder = (collections = []) => {
  const dispatch = useDispatch();
  const [reorder, { error, isLoading, reset }] =
    useReorderCollectionsMutation();
  const [draftIds, setDraftIds] = useState(null);

  // A collection that another admin adds meanwhile comes last.
  const orderedCollections = draftIds
    ? sortBy(collections, ({ id }) =>
        draftIds.includes(id) ? draftIds.indexOf(id) : draftIds.length,
      )
    : collections;
  const orderedIds = getIds(orderedCollections);

  const stop = () => {
    setDraftIds(null);
    reset();
  };

  /** Resolves to whether the order was saved. */
  const save = async () => {
    const { data } = await reorder({ body: { collectionIds: orderedIds } });
    if (data) {
      dispatch(
        api.util.updateQueryData('listCollections', undefined, () => data),
      );
      stop();
    }
    return Boolean(data);
  };

  return {
    collections: orderedCollections,
    isEditing: draftIds !== null,
    isDirty: !isEqual(orderedIds, getIds(collections)),
    isSaving: isLoading,
    error,
    start: () => setDraftIds(orderedIds),
    move: (fromIndex, toIndex) =>
      setDraftIds(moveItem(orderedIds, fromIndex, toIndex)),
    save,
    stop,
  };
};
