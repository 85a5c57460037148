import { registerRootComponent } from 'expo';
import App from '../../app/App';
import { createBackupApi } from '../../app/src/api/backupApi';
import { createServices } from '../../app/src/services';
import { createDevice } from '../../app/src/services/device';
import { createAppStore } from '../../app/src/store';
import { sendAsReactNative } from '../api/reactNativeAdapter';
import { accelerometer } from './standIns/accelerometer';
import { backButton } from './standIns/backButton';
import { linking, shareSheet } from './standIns/systemApps';
import { textSize } from './standIns/textSize';
import { tokenStore } from './standIns/tokenStore';

// Browser tests pass the address of their own API in the query string.
const baseUrl = new URLSearchParams(window.location.search).get('api') ?? process.env.EXPO_PUBLIC_API_URL;

const device = createDevice();

// The API accepts diagnostics only from a phone platform.
const appInfo = { ...device.appInfo, platform: 'android' };

const services = createServices({
  device: { ...device, accelerometer, appInfo, backButton, linking, shareSheet, textSize, tokenStore },
  backupApi: createBackupApi({ baseUrl, adapter: sendAsReactNative }),
});
const store = createAppStore(services);

// Screenshots replace single methods to reach loading and failure states.
window.previewServices = services;

// A browser rejects play() if the clip is stopped before it has loaded, and expo-audio does not handle that promise.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason?.name === 'AbortError') event.preventDefault();
});

registerRootComponent(() => <App services={services} store={store} />);
