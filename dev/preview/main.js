import { createRoot } from 'react-dom/client';
import App from '../../src/App';
import { loadFonts } from './fonts';
import { createBrowserPlatform } from './platform';
import { deviceEvents } from './platform/deviceEvents';
import { pressNotification } from './platform/notifier';

const MAX_PHONE_WIDTH = 600;

const startApp = async () => {
  const platform = createBrowserPlatform();
  window.device = { platform, events: deviceEvents, pressNotification };
  await loadFonts();
  createRoot(document.getElementById('root')).render(
    <App platform={platform} apiUrl={`${location.origin}/api`} />,
  );
};

if (window.innerWidth > MAX_PHONE_WIDTH) {
  location.replace(`/phone.html${location.search}`);
} else {
  startApp();
}
