import isEqual from 'lodash/isEqual';

/**
 * Returns `designsById` with `designs` added. An unchanged design keeps its
 * reference, and so does the whole map, so nothing is rendered or stored again.
 */
export const mergeDesigns = (designsById, designs) => {
  const changedDesigns = designs.filter(
    design => !isEqual(design, designsById[design.id]),
  );
  if (changedDesigns.length === 0) {
    return designsById;
  }
  return {
    ...designsById,
    ...Object.fromEntries(changedDesigns.map(design => [design.id, design])),
  };
};

/** Returns `designsById` without the designs that are not in `designIds`. */
export const retainDesigns = (designsById, designIds) => {
  const retainedIds = new Set(designIds);
  const entries = Object.entries(designsById);
  const retainedEntries = entries.filter(([id]) => retainedIds.has(id));
  return retainedEntries.length === entries.length
    ? designsById
    : Object.fromEntries(retainedEntries);
};
