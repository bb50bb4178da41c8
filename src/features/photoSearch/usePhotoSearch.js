import { useRef, useState } from 'react';
import { useUpload } from '../../hooks/useUpload';
import { api } from '../../store/api';

/**
 * Returns `{search, searchByPhoto(photo)}`. `search` is null at first, then
 * `{photo}` while the request is pending, and then also has `matches` or `error`.
 */
export const usePhotoSearch = () => {
  const upload = useUpload(api.endpoints.searchByPhoto, 'file');
  const [search, setSearch] = useState(null);
  const latestRequestIdRef = useRef(0);

  const searchByPhoto = async photo => {
    const requestId = ++latestRequestIdRef.current;
    setSearch({ photo });
    const outcome = await upload({ files: [photo] }).then(
      matches => ({ matches }),
      error => ({ error }),
    );
    // The response for a replaced photo may arrive last.
    if (requestId === latestRequestIdRef.current) {
      setSearch({ photo, ...outcome });
    }
  };

  return { search, searchByPhoto };
};
