import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativePlatform } from './src/platform';
import { getApiUrl } from './src/platform/apiUrl';

const platform = createNativePlatform();
const apiUrl = getApiUrl();

const Root = () => <App platform={platform} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appName, () => Root);
