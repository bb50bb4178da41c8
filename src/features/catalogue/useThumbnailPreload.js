import { useEffect, useRef } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';

/**
 * Downloads the thumbnails of `items`, which are designs or collections, into
 * the image cache, so that those out of view are ready when scrolled to, and
 * offline. Each is requested once.
 */
export const useThumbnailPreload = items => {
  const { imageCache } = usePlatform();
  const getMediaUrl = useMediaUrl();
  const isOnline = useIsOnline();
  const requestedUrlsRef = useRef(new Set());

  useEffect(() => {
    const requestedUrls = requestedUrlsRef.current;
    const urls = (items ?? [])
      .map(item => item.thumbnailUrl ?? item.coverThumbnailUrl)
      .filter(url => url && !requestedUrls.has(url));
    if (isOnline && urls.length > 0) {
      urls.forEach(url => requestedUrls.add(url));
      imageCache.preloadImages(urls.map(url => getMediaUrl(url)));
    }
  }, [getMediaUrl, imageCache, isOnline, items]);
};
