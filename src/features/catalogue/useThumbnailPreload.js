import { useEffect, useRef } from 'react';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { usePlatform } from '../../hooks/usePlatform';

/**
 * Downloads the thumbnails of `designs` into the image cache, each once, so
 * that rows out of view are ready when scrolled to, and offline.
 */
export const useThumbnailPreload = designs => {
  const { imageCache } = usePlatform();
  const getMediaUrl = useMediaUrl();
  const requestedUrlsRef = useRef(new Set());

  useEffect(() => {
    const requestedUrls = requestedUrlsRef.current;
    const urls = designs
      .map(design => design.thumbnailUrl)
      .filter(url => url && !requestedUrls.has(url));
    if (urls.length > 0) {
      urls.forEach(url => requestedUrls.add(url));
      imageCache.preloadImages(urls.map(url => getMediaUrl(url)));
    }
  }, [designs, getMediaUrl, imageCache]);
};
