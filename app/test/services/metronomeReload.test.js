import { BEAT_INTERVAL_MS } from '../../src/domain/beat';
import { createServices } from '../../src/services';
import { installFakeClock } from '../support/clock';
import { createPhone } from '../support/phone';

installFakeClock();

const startMetronome = ({ platform = 'android', loadTimeMs = 0 } = {}) => {
  const phone = createPhone({ platform });
  createServices(phone).metronome.start(() => {});
  phone.device.beatPlayer.loadTimeMs = loadTimeMs;
  return phone.device;
};

const getMaxIntervalErrorMs = (clickTimesMs) => {
  const errorsMs = clickTimesMs.slice(1).map((timeMs, index) => Math.abs(timeMs - clickTimesMs[index] - BEAT_INTERVAL_MS));
  return Math.round(Math.max(...errorsMs));
};

describe('a track that a call has muted', () => {
  it('is replaced within 11 s in the foreground', () => {
    const { beatPlayer, phoneCall } = startMetronome();

    phoneCall.start();
    jest.advanceTimersByTime(11000);

    expect(beatPlayer.isMuted).toBe(false);
  });

  it.each([1000, 7000, 29000])('is replaced within 3 s if the call starts %i ms after the app leaves the foreground', (delayMs) => {
    const { beatPlayer, lifecycle, phoneCall } = startMetronome();
    lifecycle.emit(false);
    jest.advanceTimersByTime(delayMs);

    phoneCall.start();
    jest.advanceTimersByTime(3000);

    expect(beatPlayer.isMuted).toBe(false);
  });

  it('is replaced within a beat of the return to the foreground', () => {
    const { beatPlayer, lifecycle, phoneCall } = startMetronome();
    lifecycle.emit(false);
    jest.advanceTimersByTime(35000);
    phoneCall.start();

    lifecycle.emit(true);
    jest.advanceTimersByTime(545);

    expect(beatPlayer.isMuted).toBe(false);
  });
});

describe.each([0, 60, 150, 250])('with a load time of %i ms', (loadTimeMs) => {
  it.each([true, false])('plays 1,100 clicks in 10 minutes (foreground: %s)', (isForeground) => {
    const { beatPlayer, lifecycle } = startMetronome({ loadTimeMs });
    lifecycle.emit(isForeground);

    jest.advanceTimersByTime(599800);

    expect(beatPlayer.listClickTimesMs()).toHaveLength(1100);
  });

  it('keeps every click on its beat after the first reload', () => {
    const { beatPlayer } = startMetronome({ loadTimeMs });

    jest.advanceTimersByTime(120000);

    const laterClickTimesMs = beatPlayer.listClickTimesMs().slice(25);
    expect(getMaxIntervalErrorMs(laterClickTimesMs)).toBe(0);
  });
});

it('delays a click, and does not drop it, if the load takes longer than the silence', () => {
  const { beatPlayer } = startMetronome({ loadTimeMs: 350 });

  jest.advanceTimersByTime(120000);

  const laterClickTimesMs = beatPlayer.listClickTimesMs().slice(25);
  expect(getMaxIntervalErrorMs(laterClickTimesMs)).toBe(100);
});

it('never reloads a playing track on iOS', () => {
  const { beatPlayer, lifecycle } = startMetronome({ platform: 'ios' });
  jest.spyOn(beatPlayer, 'reload');

  lifecycle.emit(false);
  jest.advanceTimersByTime(60000);

  expect(beatPlayer.reload).not.toHaveBeenCalled();
});
