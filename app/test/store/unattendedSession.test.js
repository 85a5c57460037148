import { liveActions, selectLiveSession } from '../../src/store/live/liveSlice';
import { startSession } from '../../src/store/live/liveThunks';
import { installFakeClock } from '../support/clock';
import { createPhone, isAudioPlaying } from '../support/phone';
import { ADULT_SETUP, launchStore } from '../support/store';

const MINUTE_MS = 60000;

let phone;

/** Lets the phone sleep for `durationMs`, and returns to the app. */
const suspendApp = async (durationMs) => {
  phone.device.lifecycle.emit(false);
  jest.setSystemTime(Date.now() + durationMs);
  phone.device.lifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(1000);
};

installFakeClock();

beforeEach(async () => {
  phone = await launchStore(createPhone());
  await phone.dispatch(startSession(ADULT_SETUP));
});

describe('a session without a touch for 2 hours', () => {
  beforeEach(async () => {
    for (const minutes of [29, 29, 29, 29]) await suspendApp(minutes * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  });

  it('is saved without an end time', () => {
    expect(phone.listRecords()).toMatchObject([{ endedAt: null, totalCompressions: 0 }]);
  });

  it('stops all sound', () => {
    expect(isAudioPlaying(phone.device)).toBe(false);
  });
});

describe('a session that is left on its Summary', () => {
  beforeEach(async () => {
    await phone.dispatch(liveActions.recordTap());
    await phone.dispatch(liveActions.endSession());
    await phone.dispatch(liveActions.setNote('Draft'));
  });

  it('stays there for 29 minutes', async () => {
    await suspendApp(29 * MINUTE_MS);

    expect(selectLiveSession(phone.getState())).toMatchObject({ status: 'ended' });
  });

  it('is saved with its note after 31 minutes', async () => {
    await suspendApp(31 * MINUTE_MS);

    expect(phone.listRecords()).toMatchObject([{ note: 'Draft' }]);
  });
});
