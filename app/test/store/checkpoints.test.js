import * as fc from 'fast-check';
import { listEvents } from '../../src/domain/session/eventLog';
import { liveActions, selectInterruptedSession, selectLiveSession } from '../../src/store/live/liveSlice';
import { startSession } from '../../src/store/live/liveThunks';
import { saveSession, saveSessionInBackground } from '../../src/store/live/saveThunks';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, restartPhone, waitForever } from '../support/phone';
import { ADULT_SETUP, launchStore } from '../support/store';

installFakeClock();

const tapRepeatedly = async ({ dispatch }, tapCount, intervalMs = 500) => {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    await dispatch(liveActions.recordTap());
  }
};

const measureWriteSizes = async (phone, tapCount) => {
  const writeSizes = [];
  phone.device.keyValueStorage.onWrite = (key, value) => key.startsWith('checkpoint:') && writeSizes.push(value.length);
  await tapRepeatedly(phone, tapCount);
  phone.device.keyValueStorage.onWrite = null;
  return writeSizes;
};

describe('during continuous compressions', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchStore(createPhone());
    await phone.dispatch(startSession(ADULT_SETUP));
    await phone.dispatch(liveActions.setRatio({ ventilationMode: 'handsOnly' }));
  });

  it('writes one checkpoint a second', async () => {
    await tapRepeatedly(phone, 4);

    expect(await measureWriteSizes(phone, 120)).toHaveLength(60);
  });

  it('writes under 5 KB per checkpoint for 30 minutes', async () => {
    expect(Math.max(...(await measureWriteSizes(phone, 3600)))).toBeLessThan(5000);
  });

  it('keeps one write in flight while storage is slow', async () => {
    phone.device.keyValueStorage.setItem = jest.fn(waitForever);

    await tapRepeatedly(phone, 10);

    expect(phone.device.keyValueStorage.setItem).toHaveBeenCalledTimes(1);
  });
});

describe.each([1, 2, 3])('a kill before each storage write of the session with seed %i', (seed) => {
  const ACTIONS_BETWEEN_RUNS = [
    [liveActions.confirmBreaths()],
    [liveActions.pauseSession(), liveActions.resumeSession()],
    [liveActions.startAnalysis(), liveActions.closeAedGuide(), liveActions.recordMissedShock()],
  ];

  /** Runs and saves a session. Returns the storage as each write but the first found it, with the session state at that time. */
  const collectKillPoints = async () => {
    const phone = await launchStore(createPhone());
    const { keyValueStorage } = phone.device;
    const killPoints = [];
    await phone.dispatch(startSession(ADULT_SETUP));
    keyValueStorage.onWrite = () =>
      killPoints.push({
        storageEntries: [...keyValueStorage.entries],
        session: selectLiveSession(phone.getState()) ?? killPoints.at(-1).session,
      });

    const segmentArbitrary = fc.tuple(
      fc.integer({ min: 20, max: 45 }),
      fc.integer({ min: 300, max: 800 }),
      fc.constantFrom(...ACTIONS_BETWEEN_RUNS)
    );
    for (const [tapCount, intervalMs, actions] of fc.sample(segmentArbitrary, { seed, numRuns: 10 })) {
      await tapRepeatedly(phone, tapCount, intervalMs);
      for (const action of actions) await phone.dispatch(action);
    }
    await phone.dispatch(liveActions.endSession());
    await phone.dispatch(saveSession(selectLiveSession(phone.getState())));
    return killPoints;
  };

  /** Launches on `storageEntries` and returns the events of each session that is offered or in History. */
  const recoverEventLists = async (storageEntries) => {
    const phone = await launchStore(createPhone({ storageEntries }));
    const offeredSessions = [selectInterruptedSession(phone.getState())].filter(Boolean);
    const savedEventLists = await Promise.all(phone.listRecords().map(({ id }) => phone.services.sessionRepository.readEvents(id)));
    return [...offeredSessions.map(listEvents), ...savedEventLists];
  };

  it('recovers one session with every event older than 1 s', async () => {
    const killPoints = await collectKillPoints();
    expect(killPoints.length).toBeGreaterThan(100);

    for (const { storageEntries, session } of killPoints) {
      const isOld = ({ at }) => at < session.offsetMs - 1000;
      const eventLists = await recoverEventLists(storageEntries);

      expect(eventLists.map((events) => events.filter(isOld))).toEqual([listEvents(session).filter(isOld)]);
    }
  });
});

describe('a failed background save', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchStore(createPhone());
    await phone.dispatch(startSession(ADULT_SETUP));
    await tapRepeatedly(phone, 3);
    await phone.dispatch(liveActions.endSession());
    phone.device.keyValueStorage.isWriteFailing = true;
    await phone.dispatch(saveSessionInBackground(selectLiveSession(phone.getState())));
  });

  it('is completed by the next launch', async () => {
    allowLoggedErrors('session_write_failed');
    const restartedPhone = await launchStore(restartPhone(phone));

    expect(restartedPhone.listRecords()).toMatchObject([{ totalCompressions: 3 }]);
  });

  it('is retried after storage recovers', async () => {
    allowLoggedErrors('session_write_failed');
    phone.device.keyValueStorage.isWriteFailing = false;

    await jest.advanceTimersByTimeAsync(30000);

    expect(phone.listRecords()).toMatchObject([{ totalCompressions: 3 }]);
  });
});
