import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, PermissionNotice } from '../../components/common';
import Screen from '../../components/layout/Screen';
import PhotoSearchResults from '../../components/photoSearch/PhotoSearchResults';
import PhotoSearchStart from '../../components/photoSearch/PhotoSearchStart';
import { spacing } from '../../constants';
import { usePhotoSearch } from '../../features/photoSearch/usePhotoSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { OFFLINE_MESSAGE } from '../../utils/errors';

const MAX_PHOTO_DIMENSION = 1024;

const PERMISSION_NOTICES = {
  camera: {
    title: 'Camera access is off',
    message:
      'Karatline needs the camera to photograph a piece. Allow it in Settings, or choose from your gallery.',
  },
  gallery: {
    icon: ImageOff,
    title: 'Photo access is off',
    message:
      'Karatline needs access to the photo that you choose. Allow it in Settings, or take a new photo.',
  },
};

const PhotoSearchScreen = () => {
  const isOnline = useIsOnline();
  const { search, searchByPhoto } = usePhotoSearch();
  const { pickPhotos, deniedSource } = usePhotoPicker({
    maxDimension: MAX_PHOTO_DIMENSION,
    limit: 1,
    onPick: ([photo]) => searchByPhoto(photo),
  });

  const renderContent = () => {
    if (deniedSource) {
      return <PermissionNotice {...PERMISSION_NOTICES[deniedSource]} />;
    }
    if (search) {
      return (
        <PhotoSearchResults
          key={search.photo.uri}
          search={search}
          onRetry={() => searchByPhoto(search.photo)}
        />
      );
    }
    return isOnline ? (
      <PhotoSearchStart />
    ) : (
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        message="Photo search needs a connection. You can take the photo now and retry once you are back online."
      />
    );
  };

  const footer = (
    <View style={styles.sources}>
      <Button
        variant="outline"
        icon={Images}
        label="Gallery"
        accessibilityHint="Choose a photo to search by"
        onPress={() => pickPhotos('gallery')}
        style={styles.source}
      />
      <Button
        icon={Camera}
        label="Take photo"
        onPress={() => pickPhotos('camera')}
        style={styles.source}
      />
    </View>
  );

  return (
    <Screen
      title="Search by photo"
      scroll={Boolean(deniedSource) || !search}
      footer={footer}
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.md },
  source: { flexGrow: 1 },
});

export default PhotoSearchScreen;
