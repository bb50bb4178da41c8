import { Linking } from 'react-native';
import { useToast } from '../components/common';

/** Returns the function that passes a URL to the phone's dialler, mail app or browser. */
export const useOpenUrl = () => {
  const showToast = useToast();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast({ message: 'No app on this phone can open that.' }),
    );
};
