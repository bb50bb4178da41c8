import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export const useOpenPrivacyPage = () => {
  const getServerUrl = useMediaUrl();
  const openUrl = useOpenUrl();
  return () => openUrl(getServerUrl('/privacy'));
};
