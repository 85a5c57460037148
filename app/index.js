import { registerRootComponent } from 'expo';
import App from './App';
import { createBackupApi, isApiUrlAllowed } from './src/api/backupApi';
import { createServices } from './src/services';
import { createDevice } from './src/services/device';
import { createAppStore } from './src/store';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;

// CPR guidance never depends on the server, so a missing or insecure address disables only backup and diagnostics.
const backupApi = isApiUrlAllowed(baseUrl, { isDevelopment: __DEV__ }) ? createBackupApi({ baseUrl }) : null;
const services = createServices({ device: createDevice(), backupApi });
const store = createAppStore(services);

registerRootComponent(() => <App services={services} store={store} />);
