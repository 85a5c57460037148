import { createServices } from '../../src/services';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, throwSimulatedError } from '../support/phone';

let device;
let onStatus;
let stopMetronome;

installFakeClock();

beforeEach(() => {
  const phone = createPhone();
  device = phone.device;
  onStatus = jest.fn();
  stopMetronome = createServices(phone).metronome.start(onStatus);
});

it('reports the position of the track once a second', () => {
  jest.advanceTimersByTime(2500);

  expect(onStatus.mock.calls).toEqual([[{ positionMs: 1000, isSilent: false }], [{ positionMs: 2000, isSilent: false }]]);
});

it.each([
  ['within 1 s', () => jest.advanceTimersByTime(1000)],
  ['on return to the foreground', () => device.lifecycle.emit(true)],
])('restarts after an interruption %s', (_description, runAction) => {
  device.beatPlayer.isPlaying = false;

  runAction();

  expect(device.beatPlayer.isPlaying).toBe(true);
});

it('backs off while playback keeps failing', () => {
  allowLoggedErrors('metronome_failed');
  Object.assign(device.beatPlayer, { isPlaying: false, play: jest.fn(throwSimulatedError) });

  jest.advanceTimersByTime(12000);

  expect(device.beatPlayer.play).toHaveBeenCalledTimes(5);
});

it('does not restart after it is stopped', () => {
  stopMetronome();

  device.lifecycle.emit(true);
  jest.advanceTimersByTime(5000);

  expect(device.beatPlayer.isPlaying).toBe(false);
});
