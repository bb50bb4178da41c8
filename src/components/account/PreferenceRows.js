import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useNotificationSetting } from '../../features/account/useNotificationSetting';
import { usePreference } from '../../features/preferences/usePreference';
import { usePlatform } from '../../hooks/usePlatform';
import { InlineMessage, RowGroup, SwitchRow } from '../common';

const PreferenceRows = ({ hasShowroomMode }) => {
  const { openSettings } = usePlatform();
  const notifications = useNotificationSetting();
  const [isShowroomMode, setIsShowroomMode] = usePreference('isShowroomMode');
  return (
    <>
      <RowGroup title="Preferences">
        <SwitchRow
          icon={Bell}
          title="Order notifications"
          subtitle="On your phones and by e-mail"
          value={notifications.isEnabled}
          onValueChange={notifications.setEnabled}
        />
        {hasShowroomMode && (
          <SwitchRow
            icon={EyeOff}
            title="Showroom mode"
            subtitle="Hides trade prices on this phone"
            value={isShowroomMode}
            onValueChange={setIsShowroomMode}
          />
        )}
      </RowGroup>
      {notifications.isBlocked && (
        <InlineMessage
          tone="warning"
          message="This phone blocks notifications. Order status still shows in the app."
          actionLabel="Open Settings"
          onAction={() => openSettings()}
        />
      )}
    </>
  );
};

export default PreferenceRows;
