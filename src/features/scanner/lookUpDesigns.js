import { api, sendMutation } from '../../store/api';

/** Resolves to the active design, or null, for each of `codes` in order. */
export const lookUpDesigns =
  (codes, { ignoreSeparators }) =>
  async dispatch => {
    const results = await dispatch(
      sendMutation(api.endpoints.lookupDesigns, {
        body: { codes, ignoreSeparators },
      }),
    );
    return results.map(({ design }) => design);
  };
