import { useState } from 'react';
import { useToast } from '../../components/common';
import { usePlatform } from '../../hooks/usePlatform';

const MAX_DIMENSION = 1024;

const SOURCES = {
  camera: {
    getPhoto: picker => picker.takePhoto({ maxDimension: MAX_DIMENSION }),
    failureMessage: 'Could not open the camera. Choose a photo instead.',
  },
  gallery: {
    getPhoto: async picker =>
      (await picker.pickPhotos({ limit: 1, maxDimension: MAX_DIMENSION }))[0],
    failureMessage: 'Could not open that photo. Please try another.',
  },
};

/**
 * `pickPhoto(source)` opens the 'camera' or the 'gallery' and passes the photo
 * to `onPick`. `deniedSource` is the source of the last attempt, if the phone
 * denied it.
 */
export const usePhotoPicker = onPick => {
  const { imagePicker } = usePlatform();
  const showToast = useToast();
  const [deniedSource, setDeniedSource] = useState(null);

  const pickPhoto = async source => {
    try {
      const photo = await SOURCES[source].getPhoto(imagePicker);
      setDeniedSource(null);
      if (photo) {
        onPick(photo);
      }
    } catch (error) {
      if (error.code === 'permission_denied') {
        setDeniedSource(source);
      } else {
        showToast({ message: SOURCES[source].failureMessage });
      }
    }
  };

  return { pickPhoto, deniedSource };
};
