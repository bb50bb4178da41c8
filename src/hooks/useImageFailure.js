import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

/**
 * Returns `[hasFailed, reportFailure]` for the image at `uri`. A failure is
 * forgotten when the phone reconnects, so that the image is requested again.
 */
export const useImageFailure = uri => {
  // Not a boolean: a recycled list item keeps its state for the next `uri`.
  const [failedUri, setFailedUri] = useState(null);
  const hasFailed = uri !== null && uri === failedUri;

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected) {
        setFailedUri(null);
      }
      wasOffline = !isConnected;
    });
  }, [hasFailed]);

  return [hasFailed, () => setFailedUri(uri)];
};
