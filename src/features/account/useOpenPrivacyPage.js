import { Linking } from 'react-native';
import { useToast } from '../../components/common';
import { useMediaUrl } from '../../hooks/useMediaUrl';

export const useOpenPrivacyPage = () => {
  const getServerUrl = useMediaUrl();
  const showToast = useToast();
  return () =>
    Linking.openURL(getServerUrl('/privacy')).catch(() =>
      showToast({ message: 'Could not open a browser on this phone.' }),
    );
};
