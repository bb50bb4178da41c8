import { getLineKey } from '../../../features/cart/cartRules';

/**
 * Gives `PATCH /cart` the rules of the server's `edits` package: an editId is
 * processed once, and the latest edit of a line wins. Returns a function that
 * undoes it.
 */
export const enforceEditVersions = server => {
  const isAcceptedByEditId = new Map();
  const editedAtByKey = new Map();

  const acceptEdit = (edit, sentAt) => {
    const key = getLineKey(edit);
    const ageMs = Date.parse(sentAt) - Date.parse(edit.editedAt);
    const editedAt = Date.now() - ageMs;
    const isAccepted = editedAt >= (editedAtByKey.get(key) ?? 0);
    if (isAccepted) {
      editedAtByKey.set(key, editedAt);
    }
    isAcceptedByEditId.set(edit.editId, isAccepted);
    return isAccepted;
  };

  return server.on('PATCH /cart', async ({ body }, next) => {
    const { edits, sentAt } = body;
    body.edits = edits.filter(
      edit => !isAcceptedByEditId.has(edit.editId) && acceptEdit(edit, sentAt),
    );
    const rejectedEdits = edits
      .filter(({ editId }) => !isAcceptedByEditId.get(editId))
      .map(({ editId }) => ({ editId, code: 'superseded' }));
    return { ...(await next()), rejectedEdits };
  });
};
