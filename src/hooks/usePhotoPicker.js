import { useState } from 'react';
import { useToast } from '../components/common';
import { usePlatform } from './usePlatform';

const FAILURE_MESSAGES = {
  camera: 'Could not open the camera. Choose a photo instead.',
  gallery: 'Could not open that photo. Please try another.',
};

/**
 * `pickPhotos(source)` opens the 'camera' or the 'gallery' and passes from one
 * to `limit` files to `onPick`. `deniedSource` is the source of the last
 * attempt, if the phone denied it.
 */
export const usePhotoPicker = ({ maxDimension, limit = 1, onPick }) => {
  const { imagePicker } = usePlatform();
  const showToast = useToast();
  const [deniedSource, setDeniedSource] = useState(null);

  const pickPhotos = async source => {
    try {
      const files =
        source === 'camera'
          ? [await imagePicker.takePhoto({ maxDimension })].filter(Boolean)
          : await imagePicker.pickPhotos({ limit, maxDimension });
      setDeniedSource(null);
      if (files.length > 0) {
        onPick(files);
      }
    } catch (error) {
      if (error.code === 'permission_denied') {
        setDeniedSource(source);
      } else {
        showToast({ message: FAILURE_MESSAGES[source] });
      }
    }
  };

  return { pickPhotos, deniedSource };
};
