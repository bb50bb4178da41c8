import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';

/**
 * Asks for the camera once, and checks again whenever `isActive` turns true,
 * as on returning from Settings. Returns the permission, or null before that.
 */
export const useCameraPermission = isActive => {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState(null);
  // Android's prompt makes the app inactive, so asking each time would loop.
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const result = hasAskedRef.current
      ? camera.getPermission()
      : camera.requestPermission();
    hasAskedRef.current = true;
    result.then(setPermission, () => setPermission('denied'));
  }, [camera, isActive]);

  return permission;
};
