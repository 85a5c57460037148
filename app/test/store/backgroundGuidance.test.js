import { EVENT_TYPES } from '../../src/config/sessionModel';
import { listEvents } from '../../src/domain/session/eventLog';
import { liveActions, selectLiveSession } from '../../src/store/live/liveSlice';
import { startSession } from '../../src/store/live/liveThunks';
import { cancelAllTimers, installFakeClock } from '../support/clock';
import { createPhone, isAudioPlaying, isBeatAudible, listSpokenLines } from '../support/phone';
import { launchStore } from '../support/store';

const CHILD_SETUP = { ageGroup: 'child', rescuers: 1, isPractice: false };

installFakeClock();

/** Returns the app on an Android phone, 30 s into a session. */
const launchSession = async (setup = CHILD_SETUP) => {
  const app = await launchStore(createPhone({ platform: 'android' }));
  app.device.beatPlayer.loadTimeMs = 100;
  await app.dispatch(startSession(setup));
  jest.advanceTimersByTime(30000);
  return app;
};

const listEventsOfType = (app, type) => {
  const session = selectLiveSession(app.getState());
  return listEvents(session).filter((event) => event.type === type);
};

const recordGuidance = async ({ isForeground }) => {
  const app = await launchSession();
  app.device.lifecycle.emit(isForeground);
  jest.advanceTimersByTime(600000);
  cancelAllTimers();
  return app;
};

it('speaks the same voice lines for 10 minutes behind the lock screen as in the foreground', async () => {
  const foregroundApp = await recordGuidance({ isForeground: true });

  const lockedApp = await recordGuidance({ isForeground: false });

  expect(listSpokenLines(lockedApp.device)).toEqual(listSpokenLines(foregroundApp.device));
});

it('prompts breaths every 42 beats behind the lock screen, through every reload', async () => {
  const app = await recordGuidance({ isForeground: false });

  const promptOffsetsMs = listEventsOfType(app, EVENT_TYPES.paced).map((event) => event.endAt);
  const intervalsSec = promptOffsetsMs.slice(1).map((offsetMs, index) => ((offsetMs - promptOffsetsMs[index]) / 1000).toFixed(1));
  expect(new Set(intervalsSec)).toEqual(new Set(['22.9']));
});

describe.each([
  ['paused', liveActions.pauseSession()],
  ['muted', liveActions.toggleMute()],
  ['standing clear', liveActions.startAnalysis()],
  ['in circulation', liveActions.recordCirculation()],
])('behind the lock screen while %s', (_description, action) => {
  let app;

  beforeEach(async () => {
    app = await launchSession();
    await app.dispatch(action);
    app.device.lifecycle.emit(false);
    jest.advanceTimersByTime(30000);
  });

  it('keeps the beat silent', () => {
    expect(isBeatAudible(app.device)).toBe(false);
  });

  it('leaves no gap in the record', () => {
    app.device.lifecycle.emit(true);

    expect(listEventsOfType(app, EVENT_TYPES.interruption)).toEqual([]);
  });
});

it('restarts the beat behind the lock screen after 40 s of standing clear', async () => {
  const { device, dispatch } = await launchSession();
  await dispatch(liveActions.startAnalysis());

  device.lifecycle.emit(false);
  jest.advanceTimersByTime(41000);

  expect(isBeatAudible(device)).toBe(true);
});

it('leaves no gap in the record through a call and a call-back', async () => {
  const app = await launchSession();
  const { lifecycle, phoneCall } = app.device;

  lifecycle.emit(false);
  phoneCall.start();
  jest.advanceTimersByTime(120000);
  phoneCall.end();
  lifecycle.emit(true);
  phoneCall.start();
  jest.advanceTimersByTime(120000);

  expect(listEventsOfType(app, EVENT_TYPES.interruption)).toEqual([]);
});

it('records a gap if the track cannot be restarted in the background', async () => {
  const app = await launchSession();
  const { beatPlayer, lifecycle } = app.device;
  lifecycle.emit(false);
  beatPlayer.play = beatPlayer.simulateError;

  beatPlayer.simulateError();
  jest.advanceTimersByTime(20000);
  lifecycle.emit(true);

  expect(listEventsOfType(app, EVENT_TYPES.interruption)).toHaveLength(1);
});

it('runs the playback service during a session', async () => {
  const { device } = await launchSession();

  expect(device.beatPlayer.isPlaybackServiceActive).toBe(true);
});

describe.each([
  ['the user ends the session', CHILD_SETUP, (app) => app.dispatch(liveActions.endSession())],
  [
    'a drill ends behind the lock screen',
    { ...CHILD_SETUP, isPractice: true, drill: 'twoMinutes' },
    (app) => app.device.lifecycle.emit(false),
  ],
])('after %s', (_description, setup, runAction) => {
  let device;

  beforeEach(async () => {
    const app = await launchSession(setup);
    device = app.device;
    await runAction(app);
    await jest.advanceTimersByTimeAsync(150000);
  });

  it('plays nothing, not even the silent track', () => {
    expect([isAudioPlaying(device), device.beatPlayer.isPlaying]).toEqual([false, false]);
  });

  it('stops the playback service', () => {
    expect(device.beatPlayer.isPlaybackServiceActive).toBe(false);
  });

  it('leaves no timer running', () => {
    expect(jest.getTimerCount()).toBe(0);
  });
});
