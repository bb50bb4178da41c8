import CameraOff from 'lucide-react-native/icons/camera-off';
import { usePlatform } from '../../hooks/usePlatform';
import EmptyState from './EmptyState';

/**
 * An `EmptyState` for a denied permission: `title` and `message` say why it is
 * needed, and the button opens the phone's Settings.
 */
const PermissionNotice = ({ icon = CameraOff, ...emptyStateProps }) => {
  const { openSettings } = usePlatform();
  return (
    <EmptyState
      icon={icon}
      actionLabel="Open Settings"
      onAction={() => openSettings()}
      {...emptyStateProps}
    />
  );
};

export default PermissionNotice;
