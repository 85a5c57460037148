import { createServices } from '../../src/services';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { installFakeClock } from '../support/clock';
import { createPhone, throwSimulatedError } from '../support/phone';

installFakeClock();

const startMetronome = (platform) => {
  const phone = createPhone({ platform });
  const onCheck = jest.fn();
  const stopMetronome = createServices(phone).metronome.start(onCheck);
  jest.advanceTimersByTime(0);
  return { ...phone.device, onCheck, stopMetronome };
};

it('reports the position of the track once a second', () => {
  const { onCheck } = startMetronome('ios');

  jest.advanceTimersByTime(2500);

  expect(onCheck.mock.calls).toEqual([[{ positionMs: 1000, isFailing: false }], [{ positionMs: 2000, isFailing: false }]]);
});

it.each(['pause', 'simulateError'])('restarts at once after %s, although timers are suspended', (methodName) => {
  const { beatPlayer, lifecycle } = startMetronome('android');
  lifecycle.emit(false);

  beatPlayer[methodName]();
  jest.advanceTimersByTime(0);

  expect(beatPlayer.isPlaying).toBe(true);
});

it('restarts after each of 20 presses of a pause button, 4 a second', () => {
  const { beatPlayer, lifecycle } = startMetronome('android');
  lifecycle.emit(false);

  for (let pressIndex = 0; pressIndex < 20; pressIndex += 1) {
    beatPlayer.pause();
    jest.advanceTimersByTime(250);
  }

  expect(beatPlayer.listClickTimesMs()).toHaveLength(10);
});

it('limits the immediate restarts of a track that fails on every start', () => {
  const { beatPlayer } = startMetronome('android');
  beatPlayer.play = jest.fn(beatPlayer.simulateError);

  beatPlayer.simulateError();
  jest.advanceTimersByTime(900);

  expect(beatPlayer.play).toHaveBeenCalledTimes(10);
});

it('reloads a track that is still loading at the second check', () => {
  const { beatPlayer } = startMetronome('ios');
  beatPlayer.loadTimeMs = 60000;
  beatPlayer.simulateError();
  jest.advanceTimersByTime(1000);

  beatPlayer.loadTimeMs = 0;
  jest.advanceTimersByTime(1000);

  expect(beatPlayer.isPlaying).toBe(true);
});

it('backs off while playback keeps failing', () => {
  allowLoggedErrors('metronome_failed');
  const { beatPlayer } = startMetronome('ios');
  beatPlayer.play = jest.fn(throwSimulatedError);

  beatPlayer.pause();
  jest.advanceTimersByTime(60000);
  beatPlayer.play.mockClear();
  jest.advanceTimersByTime(12000);

  expect(beatPlayer.play).toHaveBeenCalledTimes(3);
});

it('does not wait for the next check on return to the foreground', () => {
  allowLoggedErrors('metronome_failed');
  const { beatPlayer, lifecycle, phoneCall } = startMetronome('ios');
  phoneCall.start({ isAudioRefused: true });
  jest.advanceTimersByTime(9000);
  phoneCall.end();

  lifecycle.emit(true);

  expect(beatPlayer.isPlaying).toBe(true);
});

it.each(['ios', 'android'])('does not restart on %s after it is stopped', (platform) => {
  const { beatPlayer, lifecycle, stopMetronome } = startMetronome(platform);
  stopMetronome();

  lifecycle.emit(true);
  jest.advanceTimersByTime(60000);

  expect(beatPlayer.isPlaying).toBe(false);
});
