import { weakMapMemoize } from '@reduxjs/toolkit';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import AppShell from './src/screens/AppShell';
import { createAppStore } from './src/store';

// Android can recreate the activity, and so remount App, while the process keeps running. A running session must survive that.
const getAppStore = weakMapMemoize(createAppStore);

/** `services` is the result of `createServices`. The app reaches the phone and the server only through it. */
const App = ({ services }) => (
  <ServicesContext value={services}>
    <Provider store={getAppStore(services)}>
      <AppShell />
    </Provider>
  </ServicesContext>
);

export default App;
