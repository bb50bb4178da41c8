import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  getErrorMessage,
  isOfflineError,
  OFFLINE_MESSAGE,
} from '../../utils/errors';
import DesignTile from '../catalogue/DesignTile';
import TileSkeletons from '../catalogue/TileSkeletons';
import { Button, EmptyState, List } from '../common';
import PhotoSummary from './PhotoSummary';

const ERROR_MESSAGES = {
  photo_search_busy: 'Photo search is busy. Please try again in a moment.',
};

const UNUSABLE_PHOTO_CODES = [
  'image_invalid',
  'image_too_large',
  'payload_too_large',
];

const getMatchKey = match => match.designId;

const renderMatch = ({ item }) => (
  <DesignTile
    design={item.design}
    tagLabel={`${Math.round(item.score * 100)}% match`}
  />
);

const SearchError = ({ error, onRetry }) => {
  if (UNUSABLE_PHOTO_CODES.includes(error.code)) {
    return (
      <EmptyState
        icon={ImageOff}
        title="Could not read this photo"
        message="Take a new photo or choose another."
      />
    );
  }
  const explanation = isOfflineError(error)
    ? {
        icon: WifiOff,
        title: OFFLINE_MESSAGE,
        message: 'Photo search needs a connection.',
      }
    : {
        icon: CloudOff,
        title: 'Could not search',
        message: getErrorMessage(error, ERROR_MESSAGES),
      };
  return <EmptyState {...explanation} actionLabel="Retry" onAction={onRetry} />;
};

const NoMatches = () => {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title="No close matches"
      message="Try again with the piece alone on a plain background."
    >
      <Button
        variant="text"
        size="small"
        label="Search by number or name"
        onPress={() => navigate('Search')}
      />
    </EmptyState>
  );
};

const Placeholder = ({ search, onRetry }) => {
  if (search.error) {
    return <SearchError error={search.error} onRetry={onRetry} />;
  }
  return search.matches ? <NoMatches /> : <TileSkeletons rowCount={2} />;
};

/** The photo of a search from `usePhotoSearch`, above its matches or the reason for none. */
const PhotoSearchResults = ({ search, onRetry }) => (
  <List
    numColumns={2}
    items={search.matches ?? []}
    keyExtractor={getMatchKey}
    renderItem={renderMatch}
    header={<PhotoSummary search={search} />}
    empty={<Placeholder search={search} onRetry={onRetry} />}
  />
);

export default PhotoSearchResults;
