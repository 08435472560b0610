import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/app';
import { resolveApiUrl } from './src/platform/native/api-url';
import { createNativePlatform } from './src/platform/native/native-platform';

// Babel replaces each process.env variable with its value at bundle time.
const platform = createNativePlatform({
  apiUrl: resolveApiUrl(process.env.GALBE_API_URL),
  supportEmail: process.env.GALBE_SUPPORT_EMAIL,
});

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
