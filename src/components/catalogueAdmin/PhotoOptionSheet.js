import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { OptionSheet } from '../common';

/** The actions on the photo at `index` of `uploads`, from `usePhotoUploads`. */
const PhotoOptionSheet = ({ uploads, index, onReplace, ...sheetProps }) => {
  const { photos, movePhoto, removePhoto, retryPhoto } = uploads;
  const actions = [
    photos[index]?.error && {
      label: 'Retry upload',
      icon: RotateCw,
      run: () => retryPhoto(photos[index]),
    },
    index > 0 && {
      label: 'Make main photo',
      description: 'Shown in lists, the cart and quotations',
      icon: Star,
      run: () => movePhoto(index, 0),
    },
    index > 1 && {
      label: 'Move earlier',
      icon: ArrowLeft,
      run: () => movePhoto(index, index - 1),
    },
    index < photos.length - 1 && {
      label: 'Move later',
      icon: ArrowRight,
      run: () => movePhoto(index, index + 1),
    },
    onReplace && { label: 'Replace photo', icon: ImagePlus, run: onReplace },
    { label: 'Remove photo', icon: Trash, run: () => removePhoto(index) },
  ].filter(Boolean);

  return (
    <OptionSheet
      options={actions.map(action => ({ ...action, value: action.label }))}
      onSelect={label => actions.find(action => action.label === label).run()}
      {...sheetProps}
    />
  );
};

export default PhotoOptionSheet;
