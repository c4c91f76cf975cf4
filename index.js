import { PETALFALL_API_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { device } from './src/device';

// babel.config.js checks this variable by name, and fails a release bundle
// unless it holds an HTTPS address.
const configuredApiUrl = PETALFALL_API_URL;

const apiUrl = __DEV__
  ? configuredApiUrl ?? 'http://127.0.0.1:8000'
  : configuredApiUrl;

const Root = () => <App apiUrl={apiUrl.replace(/\/+$/, '')} device={device} />;

AppRegistry.registerComponent(appName, () => Root);
