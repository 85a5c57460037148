import { createServices } from '../../src/services';
import { createAppStore } from '../../src/store';
import { requestSignInCode, signIn } from '../../src/store/backup/accountThunks';
import { selectVisibleRecords } from '../../src/store/historySlice';
import { loadHistory } from '../../src/store/historyThunks';
import { loadStoredState, startBackgroundTasks } from '../../src/store/launchThunks';
import { SIGN_IN_CODE } from '../fakes/fakeBackupApi';

export const ADULT_SETUP = { ageGroup: 'adult', rescuers: 1, isPractice: false };

/** Launches the store on `phone`, without screens. Its `dispatch` resolves after all work that needs no elapsed time. */
export const launchStore = async (phone) => {
  const services = createServices(phone);
  const store = createAppStore(services);

  const dispatch = async (action) => {
    await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  };

  await dispatch(loadStoredState());
  await dispatch(startBackgroundTasks());
  await dispatch(loadHistory());

  return {
    ...phone,
    services,
    dispatch,
    getState: store.getState,
    listRecords: () => selectVisibleRecords(store.getState()),
    async signInAs(email) {
      await dispatch(requestSignInCode(email));
      await dispatch(signIn({ email, code: SIGN_IN_CODE }));
    },
  };
};
