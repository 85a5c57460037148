import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import AppShell from './src/screens/AppShell';

/**
 * `services` is the result of `createServices`. The app reaches the phone and the server only through it.
 * The entry point creates `store`, because Android can remount App while the process, and a session in it, keeps running.
 */
const App = ({ services, store }) => (
  <ServicesContext value={services}>
    <Provider store={store}>
      <AppShell />
    </Provider>
  </ServicesContext>
);

export default App;
