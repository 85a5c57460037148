import { createServices } from '../../src/services';
import { createAppStore } from '../../src/store';
import { requestSignInCode, signIn } from '../../src/store/backup/accountThunks';
import { selectVisibleRecords } from '../../src/store/historySlice';
import { loadHistory } from '../../src/store/historyThunks';
import { startBackgroundTasks } from '../../src/store/launchThunks';
import { loadStoredState } from '../../src/store/storedStateThunks';
import { createFakeBackupApi, EMAIL } from '../fakes/fakeBackupApi';
import { SIGN_IN_CODE } from '../fakes/fakeBackupServer';
import { createPhone } from './phone';

export const ADULT_SETUP = { ageGroup: 'adult', rescuers: 1, isPractice: false };

/** Returns `phone` with a store that is not launched yet. Its `dispatch` resolves after all work that needs no elapsed time. */
export const createTestStore = (phone) => {
  const services = createServices(phone);
  const store = createAppStore(services);

  const dispatch = async (action) => {
    await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  };

  return {
    ...phone,
    services,
    store,
    dispatch,
    getState: store.getState,
    listRecords: () => selectVisibleRecords(store.getState()),
    async signInAs(email) {
      await dispatch(requestSignInCode(email));
      await dispatch(signIn({ email, code: SIGN_IN_CODE }));
    },
  };
};

/** Launches the store on `phone`, without screens. */
export const launchStore = async (phone) => {
  const testStore = createTestStore(phone);
  await testStore.dispatch(loadStoredState());
  await testStore.dispatch(startBackgroundTasks());
  await testStore.dispatch(loadHistory());
  return testStore;
};

/** Launches the store on `createPhone(options)` and signs in as EMAIL. */
export const launchSignedInStore = async (options) => {
  const phone = await launchStore(createPhone(options));
  await phone.signInAs(EMAIL);
  return phone;
};

/** Signs in as EMAIL on a new phone that uses the server of `phone`. */
export const launchSecondPhone = (phone) => launchSignedInStore({ backupApi: createFakeBackupApi(phone.backupApi.database) });
