import { createRoot } from 'react-dom/client';
import App from '../../src/App';
import { createBrowserPlatform } from './platform';
import { deviceEvents } from './platform/deviceEvents';
import { pressNotification } from './platform/notifier';

const MAX_PHONE_WIDTH = 600;

const FONT_URLS = import.meta.glob('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// Phones address a font by its PostScript name, which is also its file name.
const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([filePath, url]) => {
      const family = filePath.split('/').pop().replace('.ttf', '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );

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
