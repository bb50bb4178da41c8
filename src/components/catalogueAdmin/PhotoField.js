import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { MAX_PHOTO_DIMENSION } from '../../features/catalogueAdmin/photoRules';
import { usePhotoUploads } from '../../features/catalogueAdmin/usePhotoUploads';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePlatform } from '../../hooks/usePlatform';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import {
  Field,
  Icon,
  InlineMessage,
  OptionSheet,
  Text,
  Touchable,
} from '../common';
import PhotoOptionSheet from './PhotoOptionSheet';
import PhotoTile from './PhotoTile';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: Camera },
  { value: 'gallery', label: 'Choose from gallery', icon: Images },
];

const DENIAL_MESSAGES = {
  camera: 'Allow camera access to photograph your jewellery.',
  gallery: 'Allow photo access to choose pictures from this phone.',
};

const UPLOAD_ERROR_MESSAGES = {
  image_invalid: 'Use a JPEG, PNG, WebP or HEIC picture.',
  image_too_large: 'Use a picture of at most 60 megapixels.',
  payload_too_large: 'Use a picture of at most 20 MB.',
};

const describeFailures = failedPhotos =>
  `${formatCount(failedPhotos.length, 'photo')} not uploaded. ` +
  getErrorMessage(failedPhotos[0].error, UPLOAD_ERROR_MESSAGES);

/** Up to `maxCount` photos, uploaded as they are picked. One photo spans the width. */
const PhotoField = ({ label, hint, error, maxCount, urls, onChange }) => {
  const { openSettings } = usePlatform();
  const uploads = usePhotoUploads(urls, onChange);
  const isSingle = maxCount === 1;
  const { pickPhotos, deniedSource } = usePhotoPicker({
    maxDimension: MAX_PHOTO_DIMENSION,
    limit: isSingle ? 1 : maxCount - urls.length,
    onPick: isSingle ? uploads.replaceFiles : uploads.addFiles,
  });
  const [openSheet, setOpenSheet] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const isWide = isSingle || urls.length === 0;
  const cellStyle = [styles.cell, isWide && styles.wideCell];
  const tileStyle = isWide ? styles.wideTile : styles.tile;
  const addLabel = isSingle ? 'Add a photo' : 'Add photos';
  const failedPhotos = uploads.photos.filter(photo => photo.error);
  const getPhotoName = index => (isSingle ? label : `Photo ${index + 1}`);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Field
      label={label}
      hint={hint}
      error={failedPhotos.length === 0 && error}
      accessory={
        !isSingle && (
          <Text variant="caption">{`${urls.length}/${maxCount}`}</Text>
        )
      }
    >
      <View style={styles.grid}>
        {uploads.photos.map((photo, index) => (
          <View key={photo.file?.uri ?? photo.url} style={cellStyle}>
            <PhotoTile
              photo={photo}
              name={getPhotoName(index)}
              tagLabel={!isSingle && index === 0 && 'Main'}
              onPress={() => {
                setSelectedIndex(index);
                setOpenSheet('photo');
              }}
              style={[tileStyle, isSingle && styles.coverTile]}
            />
          </View>
        ))}
        {urls.length < maxCount && (
          <View style={cellStyle}>
            <Touchable
              accessibilityLabel={addLabel}
              onPress={() => setOpenSheet('source')}
              style={[styles.addTile, tileStyle]}
            >
              <Icon icon={ImagePlus} size={24} />
              <Text variant="captionMedium" color={colors.action}>
                {isWide ? addLabel : 'Add'}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {failedPhotos.length > 0 && (
        <InlineMessage
          message={describeFailures(failedPhotos)}
          actionLabel="Retry"
          onAction={() => failedPhotos.forEach(uploads.retryPhoto)}
        />
      )}
      {deniedSource && (
        <InlineMessage
          tone="warning"
          message={DENIAL_MESSAGES[deniedSource]}
          actionLabel="Open Settings"
          onAction={() => openSettings()}
        />
      )}
      <OptionSheet
        title={addLabel}
        options={SOURCE_OPTIONS}
        isVisible={openSheet === 'source'}
        onSelect={pickPhotos}
        onClose={closeSheet}
      />
      <PhotoOptionSheet
        title={getPhotoName(selectedIndex)}
        uploads={uploads}
        index={selectedIndex}
        onReplace={isSingle && (() => setOpenSheet('source'))}
        isVisible={openSheet === 'photo'}
        onClose={closeSheet}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '100%' },
  tile: { aspectRatio: 1 },
  wideTile: { height: 104 },
  coverTile: { height: 200 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.action,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
});

export default PhotoField;
