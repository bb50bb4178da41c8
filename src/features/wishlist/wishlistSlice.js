import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { batchSettled, editsQueued } from '../sync/editQueueSlice';
import { mergeDesigns, retainDesigns } from '../sync/mergeDesigns';

/** The wishlist as the server last confirmed it, newest first. */
export const wishlistSlice = createSlice({
  name: 'wishlist',
  initialState: { isLoaded: false, designIds: [], designsById: {} },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(editsQueued, (state, { payload: { queueName, designs } }) => {
        if (queueName === 'wishlist') {
          state.designsById = mergeDesigns(
            original(state).designsById,
            designs,
          );
        }
      })
      .addCase(batchSettled, (state, { payload }) => {
        const { queueName, response, editedDesignIds } = payload;
        if (queueName !== 'wishlist' || !response) {
          return;
        }
        const designIds = response.items.map(item => item.designId);
        state.isLoaded = true;
        state.designIds = designIds;
        state.designsById = retainDesigns(
          mergeDesigns(
            original(state).designsById,
            response.items.map(item => item.design),
          ),
          [...designIds, ...editedDesignIds],
        );
      });
  },
});

export const setWishlisted = (designs, isWishlisted) =>
  editsQueued({
    queueName: 'wishlist',
    designs,
    edits: designs.map(design => ({
      key: design.id,
      label: design.designNo,
      body: { designId: design.id, isRemoved: !isWishlisted },
    })),
  });

/** The confirmed design ids with the queued edits applied, oldest first. */
const selectWishlistIds = createSelector(
  [state => state.wishlist.designIds, state => state.editQueue.wishlist],
  (confirmedIds, edits) => {
    const designIds = new Set([...confirmedIds].reverse());
    for (const { body } of edits) {
      if (body.isRemoved) {
        designIds.delete(body.designId);
      } else {
        designIds.add(body.designId);
      }
    }
    return designIds;
  },
);

export const selectIsWishlistLoaded = state => state.wishlist.isLoaded;

export const selectIsWishlisted = (state, designId) =>
  selectWishlistIds(state).has(designId);

export const selectWishlistDesigns = createSelector(
  [selectWishlistIds, state => state.wishlist.designsById],
  (designIds, designsById) =>
    [...designIds].reverse().map(designId => designsById[designId]),
);
