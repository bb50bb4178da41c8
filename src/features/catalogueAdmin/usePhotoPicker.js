import { useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { MAX_PHOTO_DIMENSION } from './photoRules';

const DENIAL_MESSAGES = {
  camera: 'Allow camera access to photograph your jewellery.',
  gallery: 'Allow photo access to choose pictures from this phone.',
};

/**
 * `pickPhotos('camera' | 'gallery')` passes up to `limit` files to `onPicked`.
 * A failure becomes `problem`: `{message, isDenied}`.
 */
export const usePhotoPicker = ({ limit, onPicked }) => {
  const { imagePicker } = usePlatform();
  const [problem, setProblem] = useState(null);

  const pickPhotos = async source => {
    setProblem(null);
    const options = { maxDimension: MAX_PHOTO_DIMENSION };
    try {
      const files =
        source === 'camera'
          ? [await imagePicker.takePhoto(options)].filter(Boolean)
          : await imagePicker.pickPhotos({ ...options, limit });
      onPicked(files);
    } catch (error) {
      const isDenied = error.code === 'permission_denied';
      const message = isDenied
        ? DENIAL_MESSAGES[source]
        : `Could not open the ${source}. Please try again.`;
      setProblem({ message, isDenied });
    }
  };

  return { pickPhotos, problem };
};
