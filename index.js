// First, because uuid needs crypto.getRandomValues and Hermes lacks it.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {resolveApiBaseUrl} from './src/device/native/apiBaseUrl';
import {createNativeDevice} from './src/device/native/createNativeDevice';

const device = createNativeDevice();

/** MainActivity and AppDelegate pass the `KABIDHI_API_URL` build setting as `apiUrl`. */
function PhoneApp({apiUrl}) {
  return <App device={device} apiBaseUrl={resolveApiBaseUrl(apiUrl)} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
