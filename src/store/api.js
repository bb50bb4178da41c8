import mapValues from 'lodash/mapValues';
import { UPLOAD_TIMEOUT_MS } from '../services/httpClient';
import { generatedApi } from './generated/endpoints';

export * from './generated/endpoints';

// The endpoints below take their URLs and tags from the generated
// definitions, which RTK Query exposes only through `enhanceEndpoints`.
const definitions = {};
generatedApi.enhanceEndpoints({
  endpoints: mapValues(
    generatedApi.endpoints,
    (endpoint, name) => definition => {
      definitions[name] = definition;
    },
  ),
});

const createFormData = (fieldName, files) => {
  const formData = new FormData();
  files.forEach(file => formData.append(fieldName, file.formDataValue));
  return formData;
};

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    readPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: { endpointName, arg }, pageParam }) =>
        definitions[endpointName].query({ ...arg, cursor: pageParam }),
      providesTags: (result, error, { endpointName }) =>
        definitions[endpointName].providesTags ?? [],
    }),

    // As a mutation, it shares no request and no cache entry with a screen's query.
    readUncached: build.mutation({
      query: ({ endpointName, arg }) => definitions[endpointName].query(arg),
    }),

    uploadFiles: build.mutation({
      query: ({ endpointName, fieldName, files, arg = {}, onProgress }) => ({
        ...definitions[endpointName].query(arg),
        body: createFormData(fieldName, files),
        // Without it axios labels React Native's FormData as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      }),
      invalidatesTags: (result, error, { endpointName }) =>
        error ? [] : (definitions[endpointName].invalidatesTags ?? []),
    }),
  }),
});

/** Sends a mutation without keeping its result in the store. */
export const sendMutation = (endpoint, arg) => dispatch =>
  dispatch(endpoint.initiate(arg, { track: false })).unwrap();

/** Sends a query now, whatever is cached, and resolves to its response. */
export const fetchFresh = (endpoint, arg) =>
  sendMutation(api.endpoints.readUncached, {
    endpointName: endpoint.name,
    arg,
  });
