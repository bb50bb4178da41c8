import uniq from 'lodash/uniq';
import { useEffect, useRef, useState } from 'react';
import { useUpload } from '../../hooks/useUpload';
import { api } from '../../store/api';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { moveItem } from '../../utils/moveItem';

/**
 * Edits the ordered photo `urls` of a form. A picked file joins them under its
 * local URI, which its server URL replaces once it is uploaded. Files go one
 * per request, so that each has its own progress and its own retry.
 *
 * Each of the returned `photos` is `{url, file?, progress?, error?}`.
 */
export const usePhotoUploads = (urls, onChange) => {
  const upload = useUpload(api.endpoints.uploadImages, 'files');
  const [enqueue] = useState(createTaskQueue);
  const [uploadsByUrl, setUploadsByUrl] = useState({});

  // An upload outlives the render that started it, and stops mattering on unmount.
  const urlsRef = useRef(urls);
  useEffect(() => {
    urlsRef.current = urls;
    return () => {
      urlsRef.current = [];
    };
  }, [urls]);

  const changeUrls = getUrls => {
    urlsRef.current = uniq(getUrls(urlsRef.current));
    onChange(urlsRef.current);
  };
  const setUpload = (url, state) =>
    setUploadsByUrl(uploads => ({ ...uploads, [url]: state }));

  const sendFile = async file => {
    const isStillListed = () => urlsRef.current.includes(file.uri);
    if (!isStillListed()) {
      return;
    }
    try {
      const response = await upload({
        files: [file],
        onProgress: progress => setUpload(file.uri, { file, progress }),
      });
      const [uploadedUrl] = response.urls;
      if (isStillListed()) {
        setUpload(uploadedUrl, { file });
        changeUrls(current =>
          current.map(url => (url === file.uri ? uploadedUrl : url)),
        );
      }
    } catch (error) {
      setUpload(file.uri, { file, error });
    }
  };

  const uploadFile = file => {
    setUpload(file.uri, { file, progress: 0 });
    enqueue(() => sendFile(file));
  };

  return {
    photos: urls.map(url => ({ url, ...uploadsByUrl[url] })),
    addFiles: files => {
      changeUrls(current => [...current, ...files.map(file => file.uri)]);
      files.forEach(uploadFile);
    },
    replaceFiles: files => {
      changeUrls(() => files.map(file => file.uri));
      files.forEach(uploadFile);
    },
    retryPhoto: photo => uploadFile(photo.file),
    removePhoto: index =>
      changeUrls(current => current.filter((url, other) => other !== index)),
    movePhoto: (fromIndex, toIndex) =>
      changeUrls(current => moveItem(current, fromIndex, toIndex)),
  };
};
