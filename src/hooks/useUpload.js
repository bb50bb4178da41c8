import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api, sendMutation } from '../store/api';

/**
 * Returns `upload({files, arg?, onProgress?})` for a generated multipart
 * `endpoint`. It sends the platform's UploadFiles under `fieldName`, reports
 * progress from 0 to 1, and resolves to the response body.
 */
export const useUpload = (endpoint, fieldName) => {
  const dispatch = useDispatch();
  return useCallback(
    request =>
      dispatch(
        sendMutation(api.endpoints.uploadFiles, {
          ...request,
          endpointName: endpoint.name,
          fieldName,
        }),
      ),
    [dispatch, endpoint, fieldName],
  );
};
